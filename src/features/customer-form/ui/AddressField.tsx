import MapPinSearch from 'lucide-react-native/icons/map-pin-search';
import {useEffect, useMemo, useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {
  ActivityIndicator,
  Keyboard,
  StyleSheet,
  type TextInput,
} from 'react-native';
import type {Customer} from '@/entities/customer/customer';
import {isFormattedCoordinate} from '@/shared/lib/geo';
import {useThemeColors} from '@/shared/theme/theme';
import {AppText} from '@/shared/ui/AppText';
import {Chip, ChipRow} from '@/shared/ui/Chip';
import {TextField} from '@/shared/ui/TextField';
import type {CustomerFormControl} from '../model/customerSchema';
import {getNearbyStreets, getStreetCompletions} from '../model/suggestions';
import type {CustomerPin} from '../model/useCustomerPin';

interface AddressFieldProps {
  control: CustomerFormControl;
  customerPin: CustomerPin;
  otherCustomers: Customer[];
}

export function AddressField({
  control,
  customerPin,
  otherCustomers,
}: AddressFieldProps) {
  const {pin, lookupStatus, searchStatus, markAddressTyped, findAddress} =
    customerPin;
  const colors = useThemeColors();
  const inputRef = useRef<TextInput>(null);
  const [isCursorAtStart, setIsCursorAtStart] = useState(false);
  const {
    field: {value: address, onChange: setAddress},
  } = useController({control, name: 'address'});

  const streets = useMemo(
    () => (pin ? getNearbyStreets(otherCustomers, pin) : []),
    [otherCustomers, pin],
  );
  // None while a lookup is pending: its answer would move the fields below.
  const completions =
    lookupStatus === 'pending' || lookupStatus === 'found'
      ? []
      : getStreetCompletions(streets, address);
  const canFindAddress = customerPin.isSearchable(address);
  const isLookingUp =
    lookupStatus === 'pending' || searchStatus === 'searching';

  // Focusing before the render would still select all, and typing would erase the street.
  useEffect(() => {
    if (isCursorAtStart) {
      inputRef.current?.focus();
    }
  }, [isCursorAtStart]);

  function applyCompletion(completion: (typeof completions)[number]) {
    markAddressTyped();
    setAddress(completion.address);
    if (completion.hasHouseNumber) {
      Keyboard.dismiss();
    } else {
      setIsCursorAtStart(true);
    }
  }

  return (
    <TextField
      control={control}
      name="address"
      label="Address"
      inputRef={inputRef}
      autoCapitalize="words"
      autoCorrect={false}
      selectTextOnFocus={isFormattedCoordinate(address)}
      selection={isCursorAtStart ? {start: 0, end: 0} : undefined}
      // While `selection` is set, the cursor cannot be moved.
      onPressIn={() => setIsCursorAtStart(false)}
      onBlur={() => setIsCursorAtStart(false)}
      onChangeText={() => {
        setIsCursorAtStart(false);
        markAddressTyped();
      }}
      onSubmitEditing={() => !pin && canFindAddress && void findAddress()}
      trailing={
        isLookingUp && (
          <ActivityIndicator
            aria-label="Looking up the address"
            color={colors.link}
            style={styles.spinner}
          />
        )
      }
      footer={
        <>
          {lookupStatus === 'failed' && (
            <AppText variant="secondary" color="textSecondary">
              No address found. Type it, or save the position as it is.
            </AppText>
          )}
          {(completions.length > 0 || canFindAddress) && (
            <ChipRow>
              {completions.map(completion => (
                <Chip
                  key={completion.street}
                  label={completion.street}
                  onPress={() => applyCompletion(completion)}
                />
              ))}
              {canFindAddress && (
                <Chip
                  label="Find on map"
                  icon={MapPinSearch}
                  onPress={() => {
                    Keyboard.dismiss();
                    void findAddress();
                  }}
                />
              )}
            </ChipRow>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({spinner: {marginRight: 14}});
