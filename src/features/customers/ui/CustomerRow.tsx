import TreePalm from 'lucide-react-native/icons/tree-palm';
import {memo} from 'react';
import {View} from 'react-native';
import {formatPapers, type Customer} from '@/entities/customer/customer';
import {ColorDot} from '@/entities/customer/ui/ColorDot';
import {formatVacationEnd, type Vacation} from '@/entities/vacation/vacation';
import {joinDetails} from '@/shared/lib/text';
import {createThemedStyles} from '@/shared/theme/theme';
import {AppText} from '@/shared/ui/AppText';
import {getCardStyle} from '@/shared/ui/cardStyles';
import {Tag} from '@/shared/ui/Tag';
import {Touchable} from '@/shared/ui/Touchable';
import {ScheduleChips} from './ScheduleChips';

interface CustomerRowProps {
  customer: Customer;
  vacation?: Vacation;
  onPress: (customerId: string) => void;
}

export const CustomerRow = memo(function CustomerRow({
  customer,
  vacation,
  onPress,
}: CustomerRowProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress(customer.id)} style={styles.row}>
      <View style={styles.dot}>
        <ColorDot color={customer.color} size={14} />
      </View>
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {customer.address}
        </AppText>
        <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
          {joinDetails(customer.name, formatPapers(customer))}
        </AppText>
        <View style={styles.scheduleRow}>
          <ScheduleChips days={customer.days} />
          {vacation && (
            <Tag
              icon={TreePalm}
              tone="warning"
              label={
                vacation.endDate ? formatVacationEnd(vacation) : 'On vacation'
              }
              isSmall
            />
          )}
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    ...getCardStyle(colors),
    flexDirection: 'row',
    gap: 10,
    marginVertical: 4,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  dot: {paddingTop: 4},
  texts: {flex: 1},
  scheduleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    marginTop: 8,
  },
}));
