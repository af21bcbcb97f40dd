import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from 'assets/theme';
import { Banner } from 'ui/components/Banner';
import { ConfirmDialog } from 'ui/components/ConfirmDialog';
import { PillTabs } from 'ui/components/PillTabs';
import { SectionTitle } from 'ui/components/SectionTitle';
import { SegmentedControl } from 'ui/components/SegmentedControl';
import { BuildNameSheet } from 'ui/widgets/BuildNameSheet';
import { QueryBanner } from 'ui/widgets/QueryBanner';
import { CalculatorToolbar } from './CalculatorToolbar';
import { HeroTreeCards } from './picker/HeroTreeCards';
import { NodeSheet } from './sheets/NodeSheet';
import { SearchSheet } from './sheets/SearchSheet';
import { TreeScrollView } from './TreeScrollView';
import { useCalculator } from './useCalculator';

/**
 * The three trees of the draft, one at a time, with the toolbar and its sheets.
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult} props.query The trees. It must have data.
 * @param {import('stores/talentDraft').TalentDraft} props.draft
 * @param {import('domain/talents/build').TalentBuild} [props.savedBuild]
 * @param {boolean} props.isTextMissing
 */
export function Calculator({ query, draft, savedBuild, isTextMissing }) {
    const { t } = useTranslation();
    const talents = query.data;
    const calculator = useCalculator(talents, draft);
    const { editor, tree, treeKind, selections, droppedCount, overlayName, setOverlayName, closeOverlay } = calculator;

    return (
        <>
            <PillTabs options={calculator.tabs} value={treeKind} onChange={calculator.selectTree} style={styles.tabs} />
            <TreeScrollView
                key={treeKind}
                tree={tree}
                selections={selections}
                highlightedNodeId={calculator.highlightedNodeId}
                onNodePress={editor.pressNode}
                onNodeLongPress={editor.longPressNode}
            >
                <QueryBanner query={query} />
                {isTextMissing && <Banner tone='info' message={t('talents.missingText.banner')} />}
                {droppedCount > 0 && (
                    <Banner
                        message={t('talents.dropped.message', { count: droppedCount })}
                        actionLabel={t('talents.dropped.dismiss')}
                        onAction={calculator.dismissWarning}
                    />
                )}
                {treeKind === 'hero' && (
                    <HeroTreeChoice
                        talents={talents}
                        value={calculator.heroTreeId}
                        onChange={calculator.selectHeroTree}
                    />
                )}
            </TreeScrollView>
            <CalculatorToolbar
                canUndo={calculator.canUndo}
                canReset={calculator.canReset}
                onSearch={() => setOverlayName('search')}
                onReset={calculator.requestReset}
                onSave={() => setOverlayName('save')}
            />

            <NodeSheet editor={editor} tree={tree} selections={selections} />
            <SearchSheet
                visible={overlayName === 'search'}
                trees={calculator.activeTrees}
                onSelect={calculator.revealMatch}
                onClose={closeOverlay}
            />
            <BuildNameSheet
                visible={overlayName === 'save'}
                title={t('talents.save.title')}
                initialName={savedBuild?.name}
                hint={savedBuild && t('talents.save.hint', { name: savedBuild.name })}
                onSave={(name) => calculator.saveDraft(name === savedBuild?.name ? savedBuild.id : null, name)}
                onClose={closeOverlay}
            />
            <ConfirmDialog
                visible={overlayName === 'reset'}
                title={t('talents.reset.title')}
                message={t('talents.reset.message')}
                confirmLabel={t('talents.reset.action')}
                destructive
                onConfirm={calculator.resetTrees}
                onCancel={closeOverlay}
            />
        </>
    );
}

function HeroTreeChoice({ talents, value, onChange }) {
    const { t } = useTranslation();
    if (value === null) {
        return (
            <>
                <SectionTitle title={t('talents.picker.heroTree')} />
                <HeroTreeCards talents={talents} onSelect={onChange} />
            </>
        );
    }
    const options = talents.heroTrees.map((tree) => ({ value: tree.id, label: tree.name }));
    return (
        <SegmentedControl
            stretch
            label={t('talents.picker.heroTree')}
            options={options}
            value={value}
            onChange={onChange}
        />
    );
}

const styles = StyleSheet.create({
    tabs: { marginHorizontal: spacing.screen, marginBottom: spacing.xs }
});
