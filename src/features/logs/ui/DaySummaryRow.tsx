import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {memo} from 'react';
import {View} from 'react-native';
import type {DaySummary} from '@/entities/day-log/dayLog';
import {LateTag} from '@/entities/day-log/ui/LateTag';
import {formatDate} from '@/shared/lib/dates';
import {createThemedStyles} from '@/shared/theme/theme';
import {COMPACT_FONT_SCALE} from '@/shared/theme/typography';
import {AppText} from '@/shared/ui/AppText';
import {getCardStyle} from '@/shared/ui/cardStyles';
import {Icon} from '@/shared/ui/Icon';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Touchable} from '@/shared/ui/Touchable';

export const DaySummaryRow = memo(function DaySummaryRow({
  date,
  delivered,
  total,
  late,
}: DaySummary) {
  const styles = useStyles();
  const navigation = useNavigation();
  const countText = `${delivered}/${total} delivered`;
  return (
    <Touchable
      aria-label={`${formatDate(date, 'full')}, ${countText}, ${late} late`}
      onPress={() => navigation.navigate('DayLog', {date})}
      style={styles.row}>
      <View style={styles.dateTile}>
        <AppText
          variant="overline"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatDate(date, 'weekdayShort')}
        </AppText>
        <AppText variant="section" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatDate(date, 'dayOfMonth')}
        </AppText>
      </View>
      <View style={styles.body}>
        <View style={styles.counts}>
          <AppText variant="rowTitle">{countText}</AppText>
          {late > 0 && <LateTag label={`${late} late`} />}
        </View>
        <ProgressBar
          value={delivered}
          total={total}
          color="success"
          trackColor="inset"
        />
      </View>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    ...getCardStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginVertical: 4,
    padding: 12,
    paddingRight: 8,
  },
  dateTile: {
    minWidth: 50,
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: 3,
    borderRadius: 12,
    backgroundColor: colors.inset,
  },
  body: {flex: 1, gap: 8},
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
}));
