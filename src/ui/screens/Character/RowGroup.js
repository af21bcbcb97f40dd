import { Fragment } from 'react';
import { View } from 'react-native';
import { getRowPosition } from 'ui/components/CardRow';
import { SectionTitle } from 'ui/components/SectionTitle';

/**
 * A card of rows under an optional title. It renders nothing without items.
 *
 * @template Item
 * @param {object} props
 * @param {string} [props.title]
 * @param {string} [props.detail]
 * @param {Item[]} props.items
 * @param {(item: Item) => string | number} props.getKey
 * @param {(item: Item, position: {isFirst: boolean, isLast: boolean}) => import('react').ReactNode} props.renderRow
 */
export function RowGroup({ title, detail, items, getKey, renderRow }) {
    if (items.length === 0) {
        return null;
    }
    return (
        <>
            {Boolean(title) && <SectionTitle title={title} detail={detail} />}
            <View>
                {items.map((item, index) => (
                    <Fragment key={getKey(item)}>{renderRow(item, getRowPosition(index, items.length))}</Fragment>
                ))}
            </View>
        </>
    );
}
