import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from 'assets/theme';
import { checkAddRank, countMissingGatePoints, getRank } from 'domain/talents/rules';
import { GateBadge } from './talents/GateBadge';
import { TalentEdges } from './talents/TalentEdges';
import { TalentNode } from './talents/TalentNode';
import { calculateTreeLayout } from './talents/treeLayout';

/** @returns {import('./talents/TalentNode').NodeStatus} */
function getNodeStatus(tree, selections, node, readOnly) {
    if (node.granted) {
        return 'granted';
    }
    if (selections[node.id]) {
        return 'taken';
    }
    return readOnly || checkAddRank(tree, selections, node) ? 'locked' : 'available';
}

/**
 * Draws one talent tree. Keep the callbacks stable, so that an edit renders only the nodes that it changes.
 * @param {object} props
 * @param {import('domain/talents/rules').TalentTree} props.tree
 * @param {import('domain/talents/rules').Selections} props.selections
 * @param {(node: import('domain/talents/rules').TalentNode) => void} props.onNodePress
 * @param {(node: import('domain/talents/rules').TalentNode) => void} [props.onNodeLongPress]
 * @param {boolean} [props.readOnly] Marks no node as available and no gate as closed.
 * @param {number} [props.width] The default is the window without the screen margins.
 * @param {number} [props.highlightedNodeId]
 * @param {'spell' | 'forever-spell'} [props.iconKind]
 */
export function TalentTree(props) {
    const { tree, selections, onNodePress, onNodeLongPress, readOnly = false, highlightedNodeId, iconKind } = props;
    const windowWidth = useWindowDimensions().width;
    const width = props.width ?? windowWidth - 2 * spacing.screen;
    const layout = useMemo(() => calculateTreeLayout(tree, width), [tree, width]);

    return (
        <View role='group' aria-label={tree.name} style={[styles.tree, { width, height: layout.height }]}>
            <TalentEdges tree={tree} selections={selections} layout={layout} />
            {tree.nodes.map((node) => (
                <TalentNode
                    key={node.id}
                    node={node}
                    layout={layout}
                    status={getNodeStatus(tree, selections, node, readOnly)}
                    rank={getRank(node, selections)}
                    talentId={selections[node.id]?.talentId}
                    isHighlighted={node.id === highlightedNodeId}
                    iconKind={iconKind}
                    onPress={onNodePress}
                    onLongPress={onNodeLongPress}
                />
            ))}
            {tree.gates.map((gate, index) => {
                const missingPoints = readOnly ? 0 : countMissingGatePoints(tree, selections, gate);
                return (
                    missingPoints > 0 && (
                        <GateBadge key={gate.row} missingPoints={missingPoints} y={layout.gateOffsets[index]} />
                    )
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    tree: { alignSelf: 'center' }
});
