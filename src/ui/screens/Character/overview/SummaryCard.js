import { AltArrowRightIcon } from '@solar-icons/react-native/linear/alt-arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { useIsOnline } from 'stores/network';
import { CardRow } from 'ui/components/CardRow';
import { Skeleton } from 'ui/components/Skeleton';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';
import { GameIcon } from 'ui/widgets/GameIcon';

/**
 * A card that opens `tab`. Its children summarize the tab.
 *
 * @param {object} props
 * @param {string} props.tab
 * @param {string} props.glyph
 * @param {string} props.color
 * @param {import('react').ReactNode} [props.trailing]
 * @param {(tab: string) => void} props.onSelectTab
 */
export function SummaryCard({ tab, glyph, color, trailing, onSelectTab, children }) {
    const { t } = useTranslation();

    return (
        <CardRow isFirst isLast onPress={() => onSelectTab(tab)} style={styles.card}>
            <GameIcon glyph={glyph} color={color} />
            <View style={styles.texts}>
                <Text variant='caption' weight='semibold' color={color}>
                    {t(`character.tabs.${tab}`)}
                </Text>
                {children}
            </View>
            {trailing}
            <Icon icon={AltArrowRightIcon} size={18} color={colors.textSecondary} />
        </CardRow>
    );
}

/**
 * A SummaryCard of the detail section that has the name of `tab`, in each of the section's states.
 *
 * @param {object} props Also accepts the props of SummaryCard.
 * @param {import('@tanstack/react-query').UseQueryResult} props.query
 * @param {(data: any) => import('react').ReactNode} props.children
 */
export function SectionSummaryCard({ query, tab, children, ...cardProps }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const { state = 'loading', data } = query.data?.[tab] ?? {};

    function renderSummary() {
        if (state === 'ready') {
            return children(data);
        }
        if (state === 'loading' && isOnline) {
            return (
                <View accessible aria-busy aria-label={t('common.loading')} style={styles.skeleton}>
                    <Skeleton width='70%' />
                    <Skeleton width='45%' height={10} />
                </View>
            );
        }
        const messageKey = state === 'loading' ? 'character.overview.offline' : `character.sections.${tab}.${state}`;
        return <Text color={colors.textSecondary}>{t(messageKey)}</Text>;
    }

    return (
        <SummaryCard tab={tab} {...cardProps}>
            {renderSummary()}
        </SummaryCard>
    );
}

const styles = StyleSheet.create({
    card: { minHeight: 84 },
    texts: { flex: 1, gap: 2 },
    skeleton: { gap: spacing.sm, paddingTop: spacing.xs }
});
