import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from 'assets/theme';
import { getNodeName, getRank } from 'domain/talents/rules';
import { BottomSheet } from 'ui/components/BottomSheet';
import { Text } from 'ui/primitives/Text';
import { ChoiceOption } from './talents/ChoiceOption';
import { TalentIcon } from './talents/TalentIcon';
import { formatTalentFacts, TalentText } from './talents/TalentText';

/**
 * The text of a node: its current and next rank, or the options of a choice. Its children follow the text.
 * @param {object} props
 * @param {import('domain/talents/rules').TalentNode | null} props.node The sheet is closed without one.
 * @param {import('domain/talents/rules').Selection} [props.selection]
 * @param {() => void} props.onClose
 * @param {(talentId: number) => void} [props.onChoose]
 * @param {'spell' | 'forever-spell'} [props.iconKind]
 */
export function TalentSheet({ node, selection, iconKind, onClose, onChoose, children }) {
    const { t } = useTranslation();
    if (!node) {
        return null;
    }
    const isChoice = node.kind === 'choice';
    return (
        <BottomSheet
            visible
            onClose={onClose}
            title={isChoice ? t('talents.sheet.choose') : undefined}
            label={getNodeName(node)}
        >
            {isChoice ? (
                node.talents.map((talent) => (
                    <ChoiceOption
                        key={talent.id}
                        talent={talent}
                        isSelected={talent.id === selection?.talentId}
                        iconKind={iconKind}
                        onPress={onChoose && (() => onChoose(talent.id))}
                    />
                ))
            ) : (
                <RankTexts node={node} rank={getRank(node, { [node.id]: selection })} iconKind={iconKind} />
            )}
            {children}
        </BottomSheet>
    );
}

function RankTexts({ node, rank, iconKind }) {
    const { t } = useTranslation();
    const [talent] = node.talents;
    const facts = formatTalentFacts(talent);
    const rankLabel = node.granted ? t('talents.sheet.granted') : t('talents.sheet.rank', { rank, max: node.maxRank });

    return (
        <>
            <View style={styles.header}>
                <TalentIcon talent={talent} kind={iconKind} size={52} />
                <View style={styles.titles}>
                    <Text variant='heading' role='heading'>
                        {talent.name}
                    </Text>
                    <Text variant='caption' color={colors.textSecondary}>
                        {rankLabel} · {t(`talents.kinds.${node.kind}`)}
                    </Text>
                </View>
            </View>
            {facts !== '' && (
                <Text variant='caption' weight='medium' color={colors.accent}>
                    {facts}
                </Text>
            )}
            {node.kind === 'apex' ? (
                // Each tier of an apex talent has an effect of its own, so every rank is listed.
                talent.descriptions.map((_, index) => (
                    <RankBox
                        key={index}
                        title={t(index < rank ? 'talents.sheet.learnedRank' : 'talents.sheet.apexRank', {
                            rank: index + 1
                        })}
                        isLearned={index < rank}
                        talent={talent}
                        rank={index + 1}
                    />
                ))
            ) : (
                <>
                    <TalentText talent={talent} rank={Math.max(rank, 1)} style={styles.description} />
                    {rank > 0 && rank < node.maxRank && (
                        <RankBox title={t('talents.sheet.nextRank')} talent={talent} rank={rank + 1} />
                    )}
                </>
            )}
        </>
    );
}

function RankBox({ title, isLearned = false, talent, rank }) {
    return (
        <View style={styles.rankBox}>
            <Text variant='micro' color={isLearned ? colors.gold : colors.textSecondary} style={styles.rankTitle}>
                {title}
            </Text>
            <TalentText talent={talent} rank={rank} variant='caption' />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    titles: { flex: 1, gap: 2 },
    description: { fontSize: 16, lineHeight: 22 },
    rankBox: { gap: 2, padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.fill },
    rankTitle: { textTransform: 'uppercase', letterSpacing: 0.6 }
});
