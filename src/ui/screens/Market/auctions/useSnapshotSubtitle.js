import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from 'ui/hooks/useFormat';

/**
 * Shows the time of the market's prices in the screen's header.
 *
 * @param {import('api/auctions').MarketStatus | undefined} status
 * @param {(text: string | null) => void} onSubtitleChange
 */
export function useSnapshotSubtitle(status, onSubtitleChange) {
    const { t } = useTranslation();
    const { formatRecentTime } = useFormat();
    const subtitle = status?.snapshotAt
        ? t('auctions.pricesFrom', { time: formatRecentTime(status.snapshotAt) })
        : null;
    useEffect(() => onSubtitleChange(subtitle), [onSubtitleChange, subtitle]);
}
