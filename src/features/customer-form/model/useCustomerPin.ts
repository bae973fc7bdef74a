import {useEffect, useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useServices} from '@/services/services';
import {
  formatCoordinate,
  isFormattedCoordinate,
  type Coordinate,
} from '@/shared/lib/geo';
import {awaitLookup} from './awaitLookup';
import type {CustomerFormValues} from './customerSchema';

export type CustomerPin = ReturnType<typeof useCustomerPin>;

/**
 * Keeps the pin and the address consistent. The address follows the pin until
 * the driver types one; the pin follows the address only through `findAddress`.
 */
export function useCustomerPin(
  {getValues, setValue, clearErrors}: UseFormReturn<CustomerFormValues>,
  initialPin: Coordinate | null,
) {
  const {geocoder} = useServices();
  const [pin, setPin] = useState(initialPin);
  const [isAddressTyped, setIsAddressTyped] = useState(() => {
    const address = getValues('address');
    return address !== '' && !isFormattedCoordinate(address);
  });
  const [lastLookup, setLastLookup] = useState<{
    pin: Coordinate;
    isFound: boolean;
  }>();
  const [searchStatus, setSearchStatus] = useState<
    'idle' | 'searching' | 'notFound'
  >('idle');
  const [isPlacingPin, setIsPlacingPin] = useState(false);

  useEffect(() => {
    if (!pin || isAddressTyped) {
      return;
    }
    const placeholder = formatCoordinate(pin);
    let isCurrent = true;
    setValue('address', placeholder);
    clearErrors('address');
    void awaitLookup(geocoder.reverse(pin.lat, pin.lng)).then(address => {
      if (isCurrent && getValues('address') === placeholder) {
        setValue('address', address ?? placeholder);
        setLastLookup({pin, isFound: address !== null});
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [pin, isAddressTyped, geocoder, getValues, setValue, clearErrors]);

  function movePin(coordinate: Coordinate) {
    setPin(coordinate);
    setSearchStatus('idle');
    if (getValues('address').trim() === '') {
      setIsAddressTyped(false);
    }
  }

  /** Places the pin at the typed address, or else asks the driver to place it. */
  async function findAddress(): Promise<Coordinate | null> {
    setSearchStatus('searching');
    const coordinate = await awaitLookup(
      geocoder.forward(getValues('address').trim()),
    );
    if (coordinate) {
      // A pin that the driver placed during the lookup takes precedence.
      setPin(currentPin => (currentPin === pin ? coordinate : currentPin));
      setSearchStatus('idle');
    } else {
      setSearchStatus('notFound');
      setIsPlacingPin(true);
    }
    return coordinate;
  }

  function getLookupStatus() {
    if (!pin || isAddressTyped) {
      return 'none';
    }
    if (lastLookup?.pin !== pin) {
      return 'pending';
    }
    return lastLookup.isFound ? 'found' : 'failed';
  }

  return {
    pin,
    hasPinMoved: pin !== initialPin,
    lookupStatus: getLookupStatus(),
    searchStatus,
    isPlacingPin,
    setIsPlacingPin,
    movePin,
    findAddress,
    markAddressTyped: () => setIsAddressTyped(true),
  };
}
