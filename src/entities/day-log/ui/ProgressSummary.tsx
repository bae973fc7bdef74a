import {StyleSheet, View} from 'react-native';
import {joinCounts} from '@/shared/lib/text';
import {AppText} from '@/shared/ui/AppText';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import type {EntryCounts} from '../dayLog';

interface ProgressSummaryProps {
  counts: EntryCounts;
  metric: 'remaining' | 'delivered';
}

/** A day's counts and progress, for a screen header. */
export function ProgressSummary({counts, metric}: ProgressSummaryProps) {
  const {pending, delivered, skipped, late, total} = counts;
  const isRemaining = metric === 'remaining';
  return (
    <>
      <View style={styles.row}>
        <AppText color="onHeader" style={styles.count}>
          <AppText variant="count" color="onHeader">
            {`${isRemaining ? pending : delivered}/${total}`}
          </AppText>
          {` ${metric}`}
        </AppText>
        <AppText
          variant="secondary"
          color="onHeaderSecondary"
          style={styles.details}>
          {joinCounts(
            late > 0 && `${late} late`,
            skipped > 0 && `${skipped} skipped`,
          )}
        </AppText>
      </View>
      <ProgressBar
        value={isRemaining ? total - pending : delivered}
        total={total}
        color="accent"
        trackColor="headerTrack"
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Holds two lines of details, so that a first late stop does not move the rows.
  row: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
    marginTop: -8,
  },
  // On a phone, nested text takes its line height from the outer element.
  count: {flexShrink: 1, lineHeight: 38},
  details: {flex: 1, minWidth: 84, paddingBottom: 3, textAlign: 'right'},
});
