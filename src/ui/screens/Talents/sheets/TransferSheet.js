import { ClipboardTextIcon } from '@solar-icons/react-native/linear/clipboard-text';
import { CopyIcon } from '@solar-icons/react-native/linear/copy';
import { ShareIcon } from '@solar-icons/react-native/linear/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from 'assets/theme';
import { createBuildContent, reconcileBuild } from 'domain/talents/build';
import { encodeLoadout } from 'domain/talents/loadoutCodec';
import { useServices } from 'stores/services';
import { showToast } from 'stores/toast';
import { BottomSheet } from 'ui/components/BottomSheet';
import { Button } from 'ui/components/Button';
import { SectionTitle } from 'ui/components/SectionTitle';
import { TextField } from 'ui/components/TextField';
import { Text } from 'ui/primitives/Text';
import { showCalculatorToast } from '../showCalculatorToast';
import { useDraftTalents } from '../useDraftTalents';
import { styles } from './styles';
import { useImportForm } from './useImportForm';

/**
 * Imports the game's loadout string, and exports the draft as one.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {import('stores/talentDraft').TalentDraft | null} props.draft
 * @param {Parameters<typeof useImportForm>[0]} props.onImport
 * @param {() => void} props.onClose
 */
export function TransferSheet({ visible, draft, onImport, onClose }) {
    const { t } = useTranslation();
    return (
        <BottomSheet visible={visible} title={t('talents.transfer.title')} onClose={onClose}>
            <ImportSection onImport={onImport} />
            {draft && <ExportSection draft={draft} onDone={onClose} />}
        </BottomSheet>
    );
}

function ImportSection({ onImport }) {
    const { t } = useTranslation();
    const { control, isImporting, submit, pasteText } = useImportForm(onImport);
    return (
        <>
            <TextField
                control={control}
                name='code'
                label={t('talents.transfer.field')}
                hint={t('talents.transfer.importHint')}
                autoCapitalize='none'
                autoCorrect={false}
                returnKeyType='go'
                onSubmitEditing={submit}
            />
            <View style={styles.buttonRow}>
                <Button
                    variant='secondary'
                    icon={ClipboardTextIcon}
                    label={t('talents.transfer.paste')}
                    onPress={pasteText}
                    style={styles.button}
                />
                <Button
                    label={t('talents.transfer.import')}
                    loading={isImporting}
                    onPress={submit}
                    style={styles.button}
                />
            </View>
        </>
    );
}

function ExportSection({ draft, onDone }) {
    const { t } = useTranslation();
    const { clipboard } = useServices();
    const talents = useDraftTalents(draft.specId).query.data;
    if (!talents) {
        return null;
    }
    const { heroTreeId, selections } = reconcileBuild(talents, draft);
    const code = encodeLoadout(talents, createBuildContent(talents, heroTreeId, selections));

    function copyCode() {
        clipboard.setText(code);
        onDone();
        showCalculatorToast(t('talents.transfer.copied'));
    }

    const shareCode = () => clipboard.shareText(code).catch(() => showToast(t('common.errors.rejected')));

    return (
        <>
            <View style={styles.divider} />
            <SectionTitle title={t('talents.transfer.export')} />
            <View style={styles.codeBox}>
                <Text variant='caption' color={colors.textSecondary} selectable>
                    {code}
                </Text>
            </View>
            <View style={styles.buttonRow}>
                <Button
                    variant='secondary'
                    icon={CopyIcon}
                    label={t('talents.transfer.copy')}
                    onPress={copyCode}
                    style={styles.button}
                />
                <Button
                    variant='secondary'
                    icon={ShareIcon}
                    label={t('talents.transfer.share')}
                    onPress={shareCode}
                    style={styles.button}
                />
            </View>
        </>
    );
}
