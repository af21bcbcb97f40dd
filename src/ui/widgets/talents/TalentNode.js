import { StarIcon } from '@solar-icons/react-native/bold/star';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { colors, radii, withAlpha } from 'assets/theme';
import { getNodeName, getTalent } from 'domain/talents/rules';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';
import { TalentIcon } from './TalentIcon';

/** @typedef {keyof typeof APPEARANCES} NodeStatus */

const APPEARANCES = {
    granted: { color: colors.accent, labelColor: colors.accent, iconOpacity: 1, hasGlow: true },
    taken: { color: colors.gold, labelColor: colors.gold, iconOpacity: 1, hasGlow: true },
    available: { color: colors.positive, labelColor: colors.positive, iconOpacity: 0.55, hasGlow: false },
    locked: {
        color: withAlpha(colors.violet, 0.45),
        labelColor: colors.textSecondary,
        iconOpacity: 0.25,
        hasGlow: false
    }
};

const LONG_PRESS_DELAY_MS = 400;
const BORDER_WIDTH = 2;
const APEX_RING_GAP = 4;
const BADGE_OVERHANG = 7;

/**
 * One node of a TalentTree. Its state arrives as primitive props, so it renders again only when that state changes.
 * @param {object} props
 * @param {import('domain/talents/rules').TalentNode} props.node
 * @param {import('./treeLayout').TreeLayout} props.layout
 * @param {NodeStatus} props.status
 * @param {number} props.rank
 * @param {number} [props.talentId]
 */
export const TalentNode = memo(function TalentNodeView(props) {
    const { node, layout, status, rank, talentId, isHighlighted, iconKind, onPress, onLongPress } = props;
    const { t } = useTranslation();
    const { cellWidth, rowHeight, nodeSize } = layout;
    const { x, y } = layout.centers.get(node.id);
    const appearance = APPEARANCES[status];
    const pictureOpacity = isHighlighted ? 1 : appearance.iconOpacity;
    const radius = node.kind === 'active' ? nodeSize * 0.26 : nodeSize / 2;

    return (
        <Touchable
            accessible
            accessibilityRole='button'
            accessibilityLabel={t(`talents.node.${status}`, {
                name: getNodeName(node, talentId),
                rank,
                max: node.maxRank
            })}
            accessibilityActions={onLongPress && [{ name: 'longpress', label: t('talents.node.longPress') }]}
            onAccessibilityAction={() => onLongPress(node)}
            activeOpacity={0.6}
            hitSlop={layout.hitSlops.get(node.id)}
            delayLongPress={LONG_PRESS_DELAY_MS}
            onPress={() => onPress(node)}
            onLongPress={onLongPress && (() => onLongPress(node))}
            style={[
                styles.cell,
                { left: x - cellWidth / 2, top: y - rowHeight / 2, width: cellWidth, height: rowHeight }
            ]}
        >
            {node.kind === 'apex' && <Ring size={nodeSize + 2 * APEX_RING_GAP} color={appearance.color} />}
            {node.kind === 'choice' && <ChoiceArrows layout={layout} color={appearance.color} />}
            <View
                style={[
                    styles.frame,
                    { width: nodeSize, height: nodeSize, borderRadius: radius, borderColor: appearance.color },
                    appearance.hasGlow && { boxShadow: `0 0 8px ${withAlpha(appearance.color, 0.5)}` },
                    isHighlighted && styles.highlightedFrame
                ]}
            >
                <View style={[styles.picture, { borderRadius: radius - BORDER_WIDTH, opacity: pictureOpacity }]}>
                    <NodePicture node={node} talentId={talentId} kind={iconKind} size={nodeSize - 2 * BORDER_WIDTH} />
                </View>
            </View>
            {(node.granted || node.maxRank > 1) && (
                <NodeBadge node={node} rank={rank} layout={layout} color={appearance.labelColor} />
            )}
        </Touchable>
    );
});

/** An undecided choice shows one half of each option. */
function NodePicture({ node, talentId, kind, size }) {
    const talents = talentId === undefined ? node.talents.slice(0, 2) : [getTalent(node, talentId)];
    return talents.map((talent) => (
        <View key={talent.id} style={styles.pictureSlice}>
            <TalentIcon talent={talent} kind={kind} size={size} style={styles.icon} />
        </View>
    ));
}

/** The rank, or a star on a granted node, at the node's lower right. */
function NodeBadge({ node, rank, layout, color }) {
    const position = {
        right: Math.max(0, (layout.cellWidth - layout.nodeSize) / 2 - BADGE_OVERHANG),
        bottom: Math.max(0, (layout.rowHeight - layout.nodeSize) / 2 - BADGE_OVERHANG)
    };
    return (
        <View style={[styles.badge, position]}>
            {node.granted ? (
                <Icon icon={StarIcon} size={10} color={color} />
            ) : (
                <Text variant='micro' weight='bold' color={color} maxFontSizeMultiplier={1.15}>
                    {rank}/{node.maxRank}
                </Text>
            )}
        </View>
    );
}

function Ring({ size, color }) {
    return <View style={[styles.ring, { width: size, height: size, borderColor: color }]} />;
}

function ChoiceArrows({ layout, color }) {
    const arrowWidth = Math.min(6, (layout.cellWidth - layout.nodeSize) / 2 - 0.5);
    const width = layout.nodeSize + 2 * (arrowWidth + 0.5);
    return (
        <View style={styles.arrows}>
            <Svg width={width} height={10}>
                <Path d={`M0 5l${arrowWidth} -4.5v9z M${width} 5l${-arrowWidth} -4.5v9z`} fill={color} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    cell: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
    frame: { borderWidth: BORDER_WIDTH, backgroundColor: colors.tabBar },
    highlightedFrame: { borderColor: colors.text, boxShadow: `0 0 12px 4px ${colors.accentPink}` },
    picture: { flex: 1, flexDirection: 'row', gap: 1, overflow: 'hidden' },
    pictureSlice: { flex: 1, alignItems: 'center', overflow: 'hidden' },
    icon: { borderWidth: 0, borderRadius: 0 },
    ring: { position: 'absolute', borderWidth: 1.5, borderRadius: radii.pill },
    arrows: { position: 'absolute' },
    badge: {
        position: 'absolute',
        minHeight: 16,
        justifyContent: 'center',
        paddingHorizontal: 3,
        borderRadius: radii.sm,
        backgroundColor: colors.background
    }
});
