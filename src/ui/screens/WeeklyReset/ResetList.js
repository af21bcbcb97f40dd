import { CalendarMinimalisticIcon } from '@solar-icons/react-native/linear/calendar-minimalistic';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from 'assets/theme';
import { listResets } from 'domain/week';
import { CardRow, getRowPosition } from 'ui/components/CardRow';
import { useFormat } from 'ui/hooks/useFormat';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';

const RESET_COUNT = 4;

/** The next four resets in the device's time zone. */
export function ResetList({ nextReset }) {
    const { t } = useTranslation();
    const { formatDate, formatTime, formatWeekday } = useFormat();
    return (
        <>
            <View>
                {listResets(nextReset, RESET_COUNT).map((time, index) => {
                    const day = t('reset.upcoming.day', { weekday: formatWeekday(time), date: formatDate(time) });
                    const isNext = index === 0;
                    return (
                        <CardRow
                            key={time}
                            label={`${day}, ${formatTime(time)}`}
                            {...getRowPosition(index, RESET_COUNT)}
                        >
                            <Icon icon={CalendarMinimalisticIcon} color={isNext ? colors.accent : colors.violet} />
                            <Text weight='medium' style={styles.day}>
                                {day}
                            </Text>
                            <Text weight='semibold' color={isNext ? colors.accent : colors.textSecondary}>
                                {formatTime(time)}
                            </Text>
                        </CardRow>
                    );
                })}
            </View>
            <Text variant='caption' color={colors.textSecondary} align='center'>
                {t('reset.upcoming.timeZone')}
            </Text>
        </>
    );
}

const styles = StyleSheet.create({
    day: { flex: 1 }
});
