import {memo} from 'react';
import {View} from 'react-native';
import {formatTargetTime} from '@/entities/customer/customer';
import type {LogEntry} from '@/entities/day-log/dayLog';
import {DeliveryTime} from '@/entities/day-log/ui/DeliveryTime';
import {joinDetails} from '@/shared/lib/text';
import {createThemedStyles} from '@/shared/theme/theme';
import {AppText} from '@/shared/ui/AppText';
import {getCardStyle} from '@/shared/ui/cardStyles';
import {Tag} from '@/shared/ui/Tag';

interface LogEntryRowProps {
  entry: LogEntry;
  number: number;
  isToday: boolean;
}

export const LogEntryRow = memo(function LogEntryRow({
  entry,
  number,
  isToday,
}: LogEntryRowProps) {
  const styles = useStyles();
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={3}>
          {entry.addressSnapshot}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {joinDetails(
            `Stop ${number}`,
            formatTargetTime(entry.targetTimeSnapshot),
          )}
        </AppText>
      </View>
      <DeliveryTime entry={entry} />
      {entry.status === 'skipped' && <Tag label="Skipped" isSmall />}
      {entry.status === 'pending' &&
        (isToday ? (
          <Tag label="Still to do" isSmall />
        ) : (
          <Tag label="Not delivered" tone="warning" isSmall />
        ))}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    ...getCardStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginVertical: 4,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: {flex: 1},
}));
