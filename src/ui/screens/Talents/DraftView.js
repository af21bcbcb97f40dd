import { AltArrowDownIcon } from '@solar-icons/react-native/linear/alt-arrow-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { findHeroTree } from 'domain/talents/build';
import { useBuildsStore } from 'stores/builds';
import { ScreenScrollView } from 'ui/components/ScreenScrollView';
import { useSpecTitle } from 'ui/hooks/useSpecTitle';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';
import { Touchable } from 'ui/primitives/Touchable';
import { QueryPlaceholder } from 'ui/widgets/QueryView';
import { SpecIcon } from 'ui/widgets/SpecIcon';
import { Calculator } from './Calculator';
import { CalculatorSkeleton } from './CalculatorSkeleton';
import { useDraftTalents } from './useDraftTalents';

/**
 * The open build: its header, and the calculator once the trees have loaded.
 * @param {object} props
 * @param {import('stores/talentDraft').TalentDraft} props.draft
 * @param {import('react').ReactNode} props.headerActions
 * @param {() => void} props.onChangeSpec
 */
export function DraftView({ draft, headerActions, onChangeSpec }) {
    const { t } = useTranslation();
    const formatSpecTitle = useSpecTitle();
    const { query, isTextMissing } = useDraftTalents(draft.specId);
    const talents = query.data;
    const savedBuild = useBuildsStore((builds) => builds[draft.buildId]);

    const title = talents && !isTextMissing ? formatSpecTitle(talents) : t('talents.title');
    const heroTreeName = talents && findHeroTree(talents, draft.heroTreeId)?.name;
    const status = describeDraft(t, draft, savedBuild);
    const subtitle = [heroTreeName, status].filter(Boolean).join(' · ');

    return (
        <>
            <View style={styles.header}>
                <Touchable
                    label={t('talents.header.change', { title, subtitle })}
                    onPress={onChangeSpec}
                    style={styles.spec}
                >
                    <SpecIcon classId={talents?.classId} specId={draft.specId} />
                    <View style={styles.titles}>
                        <View style={styles.titleRow}>
                            <Text variant='heading' numberOfLines={2} style={styles.title}>
                                {title}
                            </Text>
                            <Icon icon={AltArrowDownIcon} size={16} color={colors.textSecondary} />
                        </View>
                        <Subtitle heroTreeName={heroTreeName} status={status} />
                    </View>
                </Touchable>
                {headerActions}
            </View>
            {talents ? (
                <Calculator query={query} draft={draft} savedBuild={savedBuild} isTextMissing={isTextMissing} />
            ) : (
                <ScreenScrollView>
                    <QueryPlaceholder query={query} skeleton={<CalculatorSkeleton />} errorArea='talents' />
                </ScreenScrollView>
            )}
        </>
    );
}

/** When the line is too short, the hero tree's name is cut before the build's status is. */
function Subtitle({ heroTreeName, status }) {
    const textProps = { variant: 'caption', color: colors.textSecondary, numberOfLines: 1, ellipsizeMode: 'middle' };
    if (!heroTreeName) {
        return <Text {...textProps}>{status}</Text>;
    }
    return (
        <View style={styles.titleRow}>
            <Text {...textProps} ellipsizeMode='tail' style={styles.heroTreeName}>
                {heroTreeName}
            </Text>
            <Text {...textProps} style={styles.status}>
                · {status}
            </Text>
        </View>
    );
}

function describeDraft(t, draft, savedBuild) {
    if (savedBuild) {
        return draft.isEdited ? t('talents.header.edited', { name: savedBuild.name }) : savedBuild.name;
    }
    if (draft.isEdited) {
        return t('talents.header.unsaved');
    }
    return t(draft.source === 'loaded' ? 'talents.header.loaded' : 'talents.header.new');
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.screen,
        paddingTop: spacing.md,
        paddingBottom: spacing.sm
    },
    spec: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
    titles: { flex: 1 },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    title: { flexShrink: 1, lineHeight: 20 },
    heroTreeName: { flexShrink: 1 },
    status: { flexShrink: 0, maxWidth: '70%' }
});
