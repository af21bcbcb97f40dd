import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from 'assets/theme';
import { getRank, isComplete, listParents } from 'domain/talents/rules';

/**
 * The lines behind a tree's nodes: its edges, which light up between taken nodes, and its gates.
 * @param {object} props
 * @param {import('domain/talents/rules').TalentTree} props.tree
 * @param {import('domain/talents/rules').Selections} props.selections
 * @param {import('./treeLayout').TreeLayout} props.layout
 */
export function TalentEdges({ tree, selections, layout }) {
    let activePath = '';
    let inactivePath = '';
    for (const node of tree.nodes) {
        for (const parent of listParents(tree, node)) {
            const [start, end] = [layout.centers.get(parent.id), layout.centers.get(node.id)];
            const segment = `M${start.x} ${start.y}L${end.x} ${end.y}`;
            if (isComplete(parent, selections) && getRank(node, selections) > 0) {
                activePath += segment;
            } else {
                inactivePath += segment;
            }
        }
    }
    const gatePath = layout.gateOffsets.map((y) => `M0 ${y}H${layout.width}`).join('');

    return (
        <View style={styles.layer}>
            <Svg width={layout.width} height={layout.height} fill='none'>
                <Path d={gatePath} stroke={colors.textSecondary} strokeOpacity={0.3} strokeDasharray='4 4' />
                <Path d={inactivePath} stroke={colors.violet} strokeOpacity={0.28} strokeWidth={1.5} />
                <Path d={activePath} stroke={colors.gold} strokeWidth={2} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { position: 'absolute', pointerEvents: 'none' }
});
