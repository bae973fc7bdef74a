import FastForward from 'lucide-react-native/icons/fast-forward';
import MapPin from 'lucide-react-native/icons/map-pin';
import {Controller} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {SAME_LOCATION_RADIUS_METERS} from '@/entities/customer/customer';
import {useServices} from '@/services/services';
import type {StackScreenProps} from '@/shared/navigation';
import {ConfirmationSheet} from '@/shared/ui/ConfirmationSheet';
import {DateTimeField} from '@/shared/ui/DateTimeField';
import {FormScreen} from '@/shared/ui/FormScreen';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import {TextField} from '@/shared/ui/TextField';
import {useCustomerForm} from '../model/useCustomerForm';
import {AddressField} from './AddressField';
import {ColorField} from './ColorField';
import {DaysField} from './DaysField';
import {MiniMap} from './MiniMap';
import {PaperFields} from './PaperFields';
import {PinPlacement} from './PinPlacement';

const INITIAL_TARGET_TIME = '06:00';

export function CustomerFormScreen({route}: StackScreenProps<'CustomerForm'>) {
  const {DateTimePicker} = useServices();
  const {
    control,
    status,
    customerPin,
    otherCustomers,
    knownPapers,
    canDeliverNext,
    duplicate,
    dismissDuplicate,
    saveCustomer,
  } = useCustomerForm(route.params);
  const {isPlacingPin} = customerPin;

  return (
    <>
      <View style={isPlacingPin ? styles.hidden : styles.visible}>
        <FormScreen
          title={route.params.customerId ? 'Edit customer' : 'New customer'}
          status={status}
          onSave={() => saveCustomer({allowsDuplicate: false})}
          pinnedContent={
            !isPlacingPin && (
              <MiniMap control={control} customerPin={customerPin} />
            )
          }>
          <AddressField
            control={control}
            customerPin={customerPin}
            otherCustomers={otherCustomers}
          />
          <DaysField control={control} />
          {canDeliverNext && (
            <Controller
              control={control}
              name="isDeliveredNext"
              render={({field}) => (
                <SwitchRow
                  icon={FastForward}
                  label="Deliver next"
                  description="Instead of at the end of the route"
                  isOn={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          )}
          <ColorField control={control} />
          <PaperFields control={control} knownPapers={knownPapers} />
          <DateTimeField
            control={control}
            name="targetTime"
            label="Target time"
            mode="time"
            Picker={DateTimePicker}
            empty={{text: 'Any time', pickerValue: INITIAL_TARGET_TIME}}
          />
          <TextField
            control={control}
            name="name"
            label="Name (optional)"
            autoCapitalize="words"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name="notes"
            label="Notes (optional)"
            placeholder="Where to leave it, gate code, dog…"
            multiline
          />
        </FormScreen>
      </View>
      {isPlacingPin && (
        <PinPlacement control={control} customerPin={customerPin} />
      )}
      {duplicate && (
        <ConfirmationSheet
          icon={MapPin}
          tone="warning"
          title="Already a customer here"
          message={`This pin is within ${SAME_LOCATION_RADIUS_METERS} m of ${duplicate.address}. That’s fine for flats or a shared door.`}
          confirmLabel="Save anyway"
          onConfirm={() => saveCustomer({allowsDuplicate: true})}
          onCancel={dismissDuplicate}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  visible: {flex: 1},
  hidden: {display: 'none'},
});
