import {StyleSheet, View} from 'react-native';
import {getRecordedTime} from '@/shared/lib/dates';
import {AppText} from '@/shared/ui/AppText';
import {isDeliveryLate, type LogEntry} from '../dayLog';
import {LateTag} from './LateTag';

export function DeliveryTime({entry}: {entry: LogEntry}) {
  return (
    entry.deliveredAt !== null && (
      <View style={styles.column}>
        <AppText variant="rowTitle">
          {getRecordedTime(entry.deliveredAt)}
        </AppText>
        {isDeliveryLate(entry) && <LateTag />}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  column: {alignItems: 'flex-end'},
});
