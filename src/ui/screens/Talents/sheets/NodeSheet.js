import { AddCircleIcon } from '@solar-icons/react-native/linear/add-circle';
import { MinusCircleIcon } from '@solar-icons/react-native/linear/minus-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { checkAddRank, isComplete } from 'domain/talents/rules';
import { Banner } from 'ui/components/Banner';
import { Button } from 'ui/components/Button';
import { TalentSheet } from 'ui/widgets/TalentSheet';
import { describeRefusal } from '../describeRefusal';
import { styles } from './styles';

/**
 * The text of the editor's open node, with the buttons that change its rank.
 * @param {object} props
 * @param {ReturnType<typeof import('../useTalentEditor').useTalentEditor>} props.editor
 * @param {import('domain/talents/rules').TalentTree | null} props.tree
 * @param {import('domain/talents/rules').Selections} props.selections
 */
export function NodeSheet({ editor, tree, selections }) {
    const { t } = useTranslation();
    const node = editor.sheetNode;
    if (!node) {
        return null;
    }
    const selection = selections[node.id];
    const isChoice = node.kind === 'choice';
    const hasButtons = isChoice ? Boolean(selection) : !node.granted;
    const isNodeComplete = isComplete(node, selections);
    const refusal = isChoice || isNodeComplete ? null : checkAddRank(tree, selections, node);

    return (
        <TalentSheet
            node={node}
            selection={selection}
            onChoose={(talentId) => editor.chooseNodeOption(node, talentId)}
            onClose={() => editor.setSheetNodeId(null)}
        >
            {refusal && <Banner tone='info' message={describeRefusal(t, refusal, { tree, node, selections })} />}
            {hasButtons && (
                <View style={styles.buttonRow}>
                    <Button
                        variant='secondary'
                        icon={MinusCircleIcon}
                        label={t('talents.sheet.removeRank')}
                        disabled={!selection}
                        onPress={() => editor.removeNodeRank(node)}
                        style={styles.button}
                    />
                    {!isChoice && (
                        <Button
                            icon={AddCircleIcon}
                            label={t('talents.sheet.addRank')}
                            disabled={isNodeComplete || refusal !== null}
                            onPress={() => editor.addNodeRank(node)}
                            style={styles.button}
                        />
                    )}
                </View>
            )}
        </TalentSheet>
    );
}
