import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createBuildContent, findHeroTree, listNodes, reconcileBuild } from 'domain/talents/build';
import { countSpentPoints } from 'domain/talents/rules';
import { saveBuild } from 'stores/builds';
import { editDraft, hasUnsavedWork, linkDraftToBuild, useTalentDraftStore } from 'stores/talentDraft';
import { showCalculatorToast } from './showCalculatorToast';
import { useTalentEditor } from './useTalentEditor';

/**
 * The state and the actions of the calculator.
 * @param {import('domain/talents/build').SpecTalents} talents
 * @param {import('stores/talentDraft').TalentDraft} draft
 */
export function useCalculator(talents, draft) {
    const { t } = useTranslation();
    const [treeKind, setTreeKind] = useState('class');
    const [overlayName, setOverlayName] = useState(null);
    const [highlight, setHighlight] = useState(null);
    const [isWarningDismissed, setIsWarningDismissed] = useState(false);
    const canUndo = useTalentDraftStore((state) => state.history.length > 0);

    const { heroTreeId, selections, droppedCount } = useMemo(() => reconcileBuild(talents, draft), [talents, draft]);
    const trees = { class: talents.classTree, hero: findHeroTree(talents, heroTreeId), spec: talents.specTree };
    const editor = useTalentEditor(talents, trees[treeKind]);
    const closeOverlay = () => setOverlayName(null);

    const tabs = Object.entries(trees).map(([kind, tree]) => ({
        value: kind,
        label: t(`talents.tabs.${kind}`, {
            spent: tree ? countSpentPoints(tree, selections) : 0,
            limit: (tree ?? talents.heroTrees[0])?.pointLimit ?? 0
        })
    }));

    function selectTree(kind) {
        setTreeKind(kind);
        setHighlight(null);
    }

    function selectHeroTree(id) {
        if (id !== heroTreeId) {
            editDraft({ heroTreeId: id });
        }
    }

    function revealMatch({ tree, node }) {
        closeOverlay();
        setTreeKind(Object.keys(trees).find((kind) => trees[kind] === tree));
        setHighlight({ nodeId: node.id, draft });
        editor.setSheetNodeId(node.id);
    }

    function resetTrees() {
        closeOverlay();
        editDraft({ nodes: [], source: 'manual', droppedCount: 0 });
    }

    async function saveDraft(buildId, name) {
        const { classId, specId } = talents;
        const content = createBuildContent(talents, heroTreeId, selections);
        const { id, isStored } = await saveBuild(buildId, { name, classId, specId, source: draft.source, ...content });
        linkDraftToBuild(id, { nodes: listNodes(selections), droppedCount: 0, isEdited: !isStored });
        closeOverlay();
        if (isStored) {
            showCalculatorToast(t('talents.save.done', { name }));
        }
    }

    return {
        editor,
        tabs,
        treeKind,
        tree: trees[treeKind],
        activeTrees: Object.values(trees).filter(Boolean),
        heroTreeId,
        selections,
        // The highlight ends with the next edit.
        highlightedNodeId: highlight?.draft === draft ? highlight.nodeId : undefined,
        overlayName,
        canUndo,
        canReset: draft.nodes.length > 0,
        droppedCount: isWarningDismissed ? 0 : draft.droppedCount + droppedCount,
        dismissWarning: () => setIsWarningDismissed(true),
        requestReset: () => (hasUnsavedWork() ? setOverlayName('reset') : resetTrees()),
        setOverlayName,
        closeOverlay,
        selectTree,
        selectHeroTree,
        revealMatch,
        resetTrees,
        saveDraft
    };
}
