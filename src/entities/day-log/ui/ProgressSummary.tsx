import {StyleSheet, View} from 'react-native';
import {joinDetails} from '@/shared/lib/text';
import {TYPOGRAPHY} from '@/shared/theme/typography';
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
        <AppText variant="secondary" color="onHeaderSecondary">
          {joinDetails(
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
    marginTop: -4,
  },
  // On a phone, nested text takes its line height from the outer element.
  count: {lineHeight: TYPOGRAPHY.count.lineHeight},
});
