import {useEffect, useRef, useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useServices} from '@/services/services';
import {
  formatCoordinate,
  getDistanceMeters,
  isFormattedCoordinate,
  type Coordinate,
} from '@/shared/lib/geo';
import {collapseWhitespace} from '@/shared/lib/text';
import {awaitLookup} from './awaitLookup';
import type {CustomerFormValues} from './customerSchema';

/** A map reports its center with a rounding error below this distance. */
export const PIN_TOLERANCE_METERS = 0.5;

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
  /** The stored or searched address that `pin` locates; null once it is moved. */
  const [locatedAddress, setLocatedAddress] = useState(
    isAddressTyped ? getValues('address') : null,
  );
  const [lastLookup, setLastLookup] = useState<{
    pin: Coordinate;
    isFound: boolean;
  }>();
  const [searchStatus, setSearchStatus] = useState<
    'idle' | 'searching' | 'notFound'
  >('idle');
  const [isPlacingPin, setIsPlacingPin] = useState(false);
  const searchRef = useRef<AbortController>(null);

  useEffect(() => {
    if (!pin || isAddressTyped) {
      return;
    }
    const placeholder = formatCoordinate(pin);
    const lookup = new AbortController();
    setValue('address', placeholder);
    clearErrors('address');
    void awaitLookup(geocoder.reverse(pin.lat, pin.lng), lookup.signal).then(
      address => {
        if (!lookup.signal.aborted && getValues('address') === placeholder) {
          setValue('address', address ?? placeholder);
          setLastLookup({pin, isFound: address !== null});
        }
      },
    );
    return () => lookup.abort();
  }, [pin, isAddressTyped, geocoder, getValues, setValue, clearErrors]);

  useEffect(() => () => searchRef.current?.abort(), []);

  function cancelSearch() {
    searchRef.current?.abort();
    setSearchStatus('idle');
  }

  function markAddressTyped() {
    cancelSearch();
    setIsAddressTyped(true);
  }

  function openPlacement() {
    cancelSearch();
    setIsPlacingPin(true);
  }

  function movePin(coordinate: Coordinate) {
    cancelSearch();
    if (pin && getDistanceMeters(pin, coordinate) <= PIN_TOLERANCE_METERS) {
      return;
    }
    setPin(coordinate);
    setLocatedAddress(null);
    if (getValues('address').trim() === '') {
      setIsAddressTyped(false);
    }
  }

  /** A pin that the driver has just placed needs no search. */
  function isSearchable(address: string): boolean {
    const query = collapseWhitespace(address);
    const isPinOutdated = locatedAddress !== null && locatedAddress !== query;
    return (
      query !== '' && searchStatus !== 'searching' && (!pin || isPinOutdated)
    );
  }

  /**
   * Places the pin at the typed address, or else asks the driver to place it.
   * Editing the address or the pin cancels the search, which resolves to null.
   */
  async function findAddress(): Promise<Coordinate | null> {
    cancelSearch();
    const search = new AbortController();
    searchRef.current = search;
    setSearchStatus('searching');
    const query = collapseWhitespace(getValues('address'));
    const coordinate = await awaitLookup(
      geocoder.forward(query),
      search.signal,
    );
    if (search.signal.aborted) {
      return null;
    }
    if (coordinate) {
      setPin(coordinate);
      setLocatedAddress(query);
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
    openPlacement,
    closePlacement: () => setIsPlacingPin(false),
    movePin,
    findAddress,
    isSearchable,
    markAddressTyped,
  };
}
