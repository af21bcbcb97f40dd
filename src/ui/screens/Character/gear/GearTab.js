import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listGearSlots } from 'domain/gear';
import { EmptySlotRow, GearRow } from 'ui/screens/Character/gear/GearRow';
import { GearWarnings } from 'ui/screens/Character/gear/GearWarnings';
import { ItemSheet } from 'ui/screens/Character/gear/ItemSheet';
import { TotalsPanel } from 'ui/screens/Character/gear/TotalsPanel';
import { RowGroup } from 'ui/screens/Character/RowGroup';
import { SectionView } from 'ui/screens/Character/SectionView';
import { TabSkeleton } from 'ui/screens/Character/TabSkeleton';

/**
 * Every slot of a character of either game line. The current game has the totals panel above them.
 *
 * @param {{character: import('api/characters').Character, query: import('@tanstack/react-query').UseQueryResult}} props
 */
export function GearTab({ character, query }) {
    const { t } = useTranslation();
    const [openSlot, setOpenSlot] = useState(null);
    const { line, itemLevel } = character;
    const isForever = line === 'forever';

    return (
        <SectionView query={query} name='gear' glyph='chest-armor' skeleton={isForever ? undefined : <TabSkeleton />}>
            {(items) => (
                <>
                    {!isForever && <TotalsPanel section={query.data.totals} onRetry={() => query.refetch()} />}
                    <GearWarnings items={items} />
                    <RowGroup
                        title={isForever ? t('character.gear.equipped') : undefined}
                        detail={itemLevel ? t('character.gear.itemLevel', { itemLevel }) : undefined}
                        items={listGearSlots(items, line)}
                        getKey={({ slot }) => slot}
                        renderRow={({ slot, item }, position) =>
                            item ? (
                                <GearRow item={item} line={line} onPress={() => setOpenSlot(slot)} {...position} />
                            ) : (
                                <EmptySlotRow slot={slot} {...position} />
                            )
                        }
                    />
                    <ItemSheet
                        item={items.find((item) => item.slot === openSlot)}
                        line={line}
                        onClose={() => setOpenSlot(null)}
                    />
                </>
            )}
        </SectionView>
    );
}
