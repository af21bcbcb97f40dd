import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns the functions that name items and rulesets in the interface language. */
export function useAuctionText() {
    const { t } = useTranslation();
    return useMemo(() => {
        const formatItemId = ({ itemId, petSpeciesId }) =>
            petSpeciesId ? t('auctions.item.petId', { id: petSpeciesId }) : t('auctions.item.id', { id: itemId });
        const formatItemLevel = ({ itemLevel }) => t('auctions.item.level', { level: itemLevel });
        return {
            formatItemLevel,
            /** A watched item has no name after its data has expired. */
            formatItemName: (item) => item.itemName || formatItemId(item),
            /** Takes a result of getQualifier. */
            formatQualifier: (item, qualifier) =>
                qualifier && (qualifier === 'itemLevel' ? formatItemLevel(item) : formatItemId(item)),
            formatRuleset: ({ key, name }) => t(`auctions.rulesets.${key}`, { defaultValue: name ?? key })
        };
    }, [t]);
}
