import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listNodes, reconcileBuild } from 'domain/talents/build';
import { addRank, checkAddRank, checkRemoveRank, chooseOption, isComplete, removeRank } from 'domain/talents/rules';
import { editDraft, useTalentDraftStore } from 'stores/talentDraft';
import { describeRefusal } from './describeRefusal';
import { showCalculatorToast } from './showCalculatorToast';

/**
 * Turns gestures on the nodes of tree into edits of the draft, and tracks the node whose sheet is open.
 * The actions read the draft when they run. They therefore keep their identity, and memoized nodes do not render.
 * @param {import('domain/talents/build').SpecTalents} talents
 * @param {import('domain/talents/rules').TalentTree | null} tree
 */
export function useTalentEditor(talents, tree) {
    const { t } = useTranslation();
    const [sheetNodeId, setSheetNodeId] = useState(null);

    const actions = useMemo(() => {
        const getDraft = () => useTalentDraftStore.getState().draft;
        const getSelections = () => reconcileBuild(talents, getDraft()).selections;

        function applyEdit(edit) {
            const draft = getDraft();
            const { selections, droppedCount } = reconcileBuild(talents, draft);
            editDraft({ nodes: listNodes(edit(selections)), droppedCount: draft.droppedCount + droppedCount });
        }

        /** Returns whether check allows an edit of node, and otherwise shows the reason. */
        function confirmAllowed(check, node) {
            const selections = getSelections();
            const refusal = check(tree, selections, node);
            if (refusal) {
                showCalculatorToast(describeRefusal(t, refusal, { tree, node, selections }));
            }
            return refusal === null;
        }

        function addNodeRank(node) {
            if (confirmAllowed(checkAddRank, node)) {
                applyEdit((selections) => addRank(selections, node));
            }
        }

        function removeNodeRank(node) {
            if (confirmAllowed(checkRemoveRank, node)) {
                applyEdit((selections) => removeRank(selections, node));
            }
        }

        return {
            addNodeRank,
            removeNodeRank,
            pressNode(node) {
                if (isComplete(node, getSelections())) {
                    setSheetNodeId(node.id);
                } else if (node.kind !== 'choice') {
                    addNodeRank(node);
                } else if (confirmAllowed(checkAddRank, node)) {
                    setSheetNodeId(node.id);
                }
            },
            longPressNode(node) {
                setSheetNodeId(node.id);
                if (getSelections()[node.id]) {
                    removeNodeRank(node);
                }
            },
            chooseNodeOption(node, talentId) {
                const selection = getSelections()[node.id];
                if (!selection && !confirmAllowed(checkAddRank, node)) {
                    return;
                }
                if (selection?.talentId !== talentId) {
                    applyEdit((selections) => chooseOption(selections, node, talentId));
                }
                setSheetNodeId(null);
            }
        };
    }, [t, talents, tree]);

    return { ...actions, sheetNode: tree?.nodes.find((node) => node.id === sheetNodeId) ?? null, setSheetNodeId };
}
