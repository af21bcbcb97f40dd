import { PenIcon } from '@solar-icons/react-native/linear/pen';
import { TrashBinTrashIcon } from '@solar-icons/react-native/linear/trash-bin-trash';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { BottomSheet } from 'ui/components/BottomSheet';
import { Button } from 'ui/components/Button';
import { getRowPosition } from 'ui/components/CardRow';
import { ConfirmDialog } from 'ui/components/ConfirmDialog';
import { EmptyState } from 'ui/components/EmptyState';
import { Screen } from 'ui/components/Screen';
import { ScreenHeader } from 'ui/components/ScreenHeader';
import { screenContentStyle } from 'ui/components/ScreenScrollView';
import { BuildNameSheet } from 'ui/widgets/BuildNameSheet';
import { BuildRow } from './BuildRow';
import { useSavedBuildsScreen } from './useSavedBuildsScreen';

/**
 * Lists the saved talent builds, to open, rename or delete them.
 * @param {import('@react-navigation/native-stack').NativeStackScreenProps<any>} props
 */
export function SavedBuildsScreen({ navigation }) {
    const { t } = useTranslation();
    const screen = useSavedBuildsScreen(navigation);
    const { builds, overlay, setOverlay, closeOverlay } = screen;
    const build = overlay?.build;

    return (
        <Screen edges={['top', 'bottom']}>
            <ScreenHeader
                title={t('talents.saved.title')}
                subtitle={builds.length > 0 && t('talents.saved.count', { count: builds.length })}
                onBack={navigation.goBack}
            />
            <FlatList
                data={builds}
                contentContainerStyle={screenContentStyle}
                renderItem={({ item, index }) => (
                    <BuildRow
                        build={item}
                        classes={screen.classes}
                        onOpen={() => screen.openBuild(item)}
                        onShowActions={() => setOverlay({ name: 'actions', build: item })}
                        {...getRowPosition(index, builds.length)}
                    />
                )}
                ListEmptyComponent={
                    <EmptyState
                        glyph='spell-book'
                        title={t('talents.saved.emptyTitle')}
                        message={t('talents.saved.emptyMessage')}
                        actionLabel={t('talents.saved.emptyAction')}
                        onAction={navigation.goBack}
                    />
                }
            />

            <BottomSheet visible={overlay?.name === 'actions'} title={build?.name} onClose={closeOverlay}>
                <Button
                    variant='secondary'
                    icon={PenIcon}
                    label={t('talents.saved.rename')}
                    onPress={() => setOverlay({ name: 'rename', build })}
                />
                <Button
                    variant='danger'
                    icon={TrashBinTrashIcon}
                    label={t('common.delete')}
                    onPress={() => setOverlay({ name: 'delete', build })}
                />
            </BottomSheet>
            <BuildNameSheet
                visible={overlay?.name === 'rename'}
                title={t('talents.saved.renameTitle')}
                initialName={build?.name}
                onSave={(name) => screen.renameBuild(build, name)}
                onClose={closeOverlay}
            />
            <ConfirmDialog
                visible={overlay?.name === 'delete'}
                title={t('talents.saved.deleteTitle', { name: build?.name })}
                message={t('talents.saved.deleteMessage')}
                confirmLabel={t('common.delete')}
                destructive
                onConfirm={() => screen.deleteBuild(build)}
                onCancel={closeOverlay}
            />
        </Screen>
    );
}
