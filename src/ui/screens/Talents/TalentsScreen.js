import { FolderWithFilesIcon } from '@solar-icons/react-native/linear/folder-with-files';
import { ShareIcon } from '@solar-icons/react-native/linear/share';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from 'ui/components/BottomSheet';
import { ConfirmDialog } from 'ui/components/ConfirmDialog';
import { IconButton } from 'ui/components/IconButton';
import { Screen } from 'ui/components/Screen';
import { ScreenHeader } from 'ui/components/ScreenHeader';
import { ScreenScrollView } from 'ui/components/ScreenScrollView';
import { CharacterLoadout } from './CharacterLoadout';
import { DraftView } from './DraftView';
import { BuildPicker } from './picker/BuildPicker';
import { TransferSheet } from './sheets/TransferSheet';
import { useTalentsScreen } from './useTalentsScreen';

/**
 * The talent calculator. The route parameter characterId opens a character's loadout, and buildId a saved build.
 * @param {import('@react-navigation/bottom-tabs').BottomTabScreenProps<any>} props
 */
export function TalentsScreen({ navigation, route }) {
    const { t } = useTranslation();
    const screen = useTalentsScreen(navigation, route.params);
    const { draft, characterId, openSheetName, setOpenSheetName, closeSheet, confirmation } = screen;

    const headerActions = (
        <>
            <IconButton
                icon={FolderWithFilesIcon}
                label={t('talents.saved.title')}
                onPress={() => navigation.navigate('SavedBuilds')}
            />
            <IconButton
                icon={ShareIcon}
                label={t('talents.transfer.title')}
                onPress={() => setOpenSheetName('transfer')}
            />
        </>
    );

    function renderContent() {
        if (characterId) {
            return (
                <CharacterLoadout
                    key={characterId}
                    characterId={characterId}
                    onLoad={screen.openLoadout}
                    onCancel={screen.clearParams}
                />
            );
        }
        if (draft) {
            return (
                <DraftView
                    key={draft.id}
                    draft={draft}
                    headerActions={headerActions}
                    onChangeSpec={() => setOpenSheetName('picker')}
                />
            );
        }
        return (
            <>
                <ScreenHeader title={t('talents.title')} subtitle={t('talents.subtitle')}>
                    {headerActions}
                </ScreenHeader>
                <ScreenScrollView>
                    <BuildPicker onPick={screen.pickSpec} />
                </ScreenScrollView>
            </>
        );
    }

    return (
        <Screen>
            {renderContent()}
            <BottomSheet
                visible={openSheetName === 'picker'}
                title={t('talents.picker.title')}
                onClose={closeSheet}
                fullHeight
            >
                <BuildPicker draft={draft} onPick={screen.pickSpec} />
            </BottomSheet>
            <TransferSheet
                visible={openSheetName === 'transfer'}
                draft={draft}
                onImport={screen.importBuild}
                onClose={closeSheet}
            />
            <ConfirmDialog visible={confirmation !== null} {...confirmation} />
        </Screen>
    );
}
