import { qualityColors } from 'assets/theme';
import { GameIcon } from 'ui/widgets/GameIcon';

const TRADE_GOODS_CLASS_ID = 7;

// Both are keyed by the publisher's ids.
const GLYPHS_BY_CLASS = {
    0: 'round-bottom-flask',
    1: 'knapsack',
    2: 'broadsword',
    3: 'cut-diamond',
    4: 'breastplate',
    9: 'scroll-unfurled',
    17: 'paw-print'
};
const GLYPHS_BY_TRADE_GOODS_SUBCLASS = {
    4: 'cut-diamond',
    5: 'rolled-cloth',
    6: 'animal-hide',
    7: 'ore',
    8: 'roast-chicken',
    9: 'herbs-bundle',
    10: 'crystal-shine',
    12: 'crystal-shine'
};

/** @param {{quality: string}} item */
export function getItemColor({ quality }) {
    return qualityColors[quality] ?? qualityColors.COMMON;
}

/**
 * An item's picture over a glyph for its kind. A pet has only the glyph, since its item is the cage.
 *
 * @param {{item: import('domain/auctions').AuctionItem, line: string, size?: number}} props
 */
export function ItemIcon({ item, line, size = 40 }) {
    const glyph =
        item.itemClassId === TRADE_GOODS_CLASS_ID
            ? GLYPHS_BY_TRADE_GOODS_SUBCLASS[item.itemSubclassId]
            : GLYPHS_BY_CLASS[item.itemClassId];
    return (
        <GameIcon
            kind={line === 'forever' ? 'forever-item' : 'item'}
            id={item.petSpeciesId ? null : item.itemId}
            glyph={glyph ?? 'swap-bag'}
            color={getItemColor(item)}
            size={size}
        />
    );
}
