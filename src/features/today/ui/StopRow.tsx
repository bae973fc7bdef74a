import GripVertical from 'lucide-react-native/icons/grip-vertical';
import X from 'lucide-react-native/icons/x';
import {memo} from 'react';
import {Pressable, View} from 'react-native';
import {useReorderableDrag} from 'react-native-reorderable-list';
import {formatPapers, formatTargetTime} from '@/entities/customer/customer';
import {ColorDot} from '@/entities/customer/ui/ColorDot';
import type {Stop} from '@/entities/day-log/stop';
import {DeliveryTime} from '@/entities/day-log/ui/DeliveryTime';
import {joinDetails} from '@/shared/lib/text';
import {createThemedStyles} from '@/shared/theme/theme';
import {AppText, CompactText} from '@/shared/ui/AppText';
import {getCardStyle} from '@/shared/ui/cardStyles';
import {Icon} from '@/shared/ui/Icon';
import {IconButton} from '@/shared/ui/IconButton';
import {TextButton} from '@/shared/ui/TextButton';
import {Touchable} from '@/shared/ui/Touchable';
import {useRouteState} from '@/store/storeHooks';
import type {StopRowActions} from '../model/useStopRowActions';
import {StopCheckbox} from './StopCheckbox';

const MOVE_ACTIONS = [
  {name: 'moveUp', label: 'Move up'},
  {name: 'moveDown', label: 'Move down'},
];

interface StopRowProps {
  stop: Stop;
  height: number;
  actions: StopRowActions;
  canStartDrag: () => boolean;
}

export const StopRow = memo(function StopRow({
  stop,
  height,
  actions,
  canStartDrag,
}: StopRowProps) {
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const {customerId, number, address, customer, entry} = stop;
  const isNext = useRouteState(
    state => state.nextStop?.customerId === customerId,
  );
  const isSkipped = entry?.status === 'skipped';
  const targetTime = entry ? entry.targetTimeSnapshot : customer?.targetTime;
  const details = joinDetails(
    String(number),
    formatTargetTime(targetTime ?? null),
    customer ? formatPapers(customer) : 'Customer deleted',
  );

  return (
    <CompactText>
      <View style={[styles.cell, {height}]}>
        <View
          style={[
            styles.row,
            isNext && styles.nextRow,
            isSkipped && styles.skippedRow,
          ]}>
          {/* Screen readers reorder through the accessibility actions instead. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            disabled={!customer}
            onPressIn={() => {
              if (canStartDrag()) {
                startDrag();
              }
            }}
            style={styles.dragHandle}>
            {customer && (
              <Icon icon={GripVertical} color="textSecondary" size={18} />
            )}
          </Pressable>
          {entry && (
            <StopCheckbox entry={entry} address={address} actions={actions} />
          )}
          <Touchable
            aria-label={`${address}, stop ${details}${isNext ? ', next' : ''}`}
            accessibilityActions={customer ? MOVE_ACTIONS : undefined}
            onAccessibilityAction={({nativeEvent}) => {
              const step = nativeEvent.actionName === 'moveUp' ? -1 : 1;
              actions.moveStopBy(number - 1, step);
            }}
            onPress={
              customer ? () => actions.openCustomer(customerId) : undefined
            }
            style={styles.texts}>
            <AppText
              variant="rowTitle"
              color={isSkipped ? 'textSecondary' : 'textPrimary'}
              numberOfLines={1}
              style={isSkipped && styles.skippedAddress}>
              {address}
            </AppText>
            <View style={styles.detailsRow}>
              {customer && <ColorDot color={customer.color} size={10} />}
              <AppText
                variant="secondary"
                color="textSecondary"
                numberOfLines={1}
                style={styles.details}>
                {details}
              </AppText>
            </View>
          </Touchable>
          {entry?.status === 'pending' ? (
            <IconButton
              label={`Skip ${address}`}
              icon={X}
              color="textSecondary"
              onPress={() => actions.markSkippedWithUndo(entry)}
            />
          ) : (
            <View style={styles.trailing}>
              {entry && <DeliveryTime entry={entry} />}
              {isSkipped && (
                <TextButton
                  label="Restore"
                  accessibleName={`Restore ${address}`}
                  onPress={() => actions.markPending(entry)}
                />
              )}
            </View>
          )}
        </View>
      </View>
    </CompactText>
  );
});

const useStyles = createThemedStyles(colors => ({
  cell: {paddingVertical: 4},
  row: {
    ...getCardStyle(colors),
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
  },
  nextRow: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  skippedRow: {borderStyle: 'dashed', backgroundColor: colors.background},
  dragHandle: {
    width: 32,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: {flex: 1, alignSelf: 'stretch', justifyContent: 'center'},
  skippedAddress: {textDecorationLine: 'line-through'},
  detailsRow: {flexDirection: 'row', alignItems: 'center', gap: 6},
  details: {flex: 1},
  trailing: {paddingHorizontal: 8},
}));
