import {useNavigation} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import {useCallback, useEffect, useRef} from 'react';
import type {Customer} from '@/entities/customer/customer';
import {NO_CUSTOMERS_MESSAGE} from '@/entities/day-log/emptyRouteMessages';
import {joinDetails} from '@/shared/lib/text';
import {createThemedStyles, getFloatingShadow} from '@/shared/theme/theme';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Icon} from '@/shared/ui/Icon';
import {Screen} from '@/shared/ui/Screen';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {Touchable} from '@/shared/ui/Touchable';
import {useOpenMapAction} from '@/shared/useOpenMapAction';
import {NoticeSnackbar} from '@/store/ui/NoticeSnackbar';
import {useCustomerList} from '../model/useCustomerList';
import {CustomerRow} from './CustomerRow';
import {SearchInput} from './SearchInput';

const ADD_BUTTON_SIZE = 60;

export function CustomersScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const openMapAction = useOpenMapAction();
  const {customerCount, matches, activeVacations, query, setQuery} =
    useCustomerList();
  const openCustomer = useCallback(
    (customerId: string) => navigation.navigate('CustomerDetail', {customerId}),
    [navigation],
  );

  const hasNoMatches = customerCount > 0 && matches.length === 0;
  const listRef = useRef<FlashListRef<Customer>>(null);

  // The best matches come first, so each query starts at the top.
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  function renderContent() {
    if (customerCount === 0) {
      return (
        <EmptyState
          icon={MapPin}
          title={NO_CUSTOMERS_MESSAGE}
          action={openMapAction}
        />
      );
    }
    if (hasNoMatches) {
      return (
        <EmptyState
          icon={SearchX}
          title="No customers match"
          message="Try part of a name, a street or a house number."
          action={{label: 'Clear search', onPress: () => setQuery('')}}
        />
      );
    }
    return (
      <FlashList
        ref={listRef}
        data={matches}
        extraData={activeVacations}
        keyExtractor={customer => customer.id}
        renderItem={({item}) => (
          <CustomerRow
            customer={item}
            vacation={activeVacations.get(item.id)}
            onPress={openCustomer}
          />
        )}
        // The default would hold a row in place and scroll past new matches.
        maintainVisibleContentPosition={{disabled: true}}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Customers"
        subtitle={joinDetails(
          customerCount > 0 && `${customerCount} on the route`,
          activeVacations.size > 0 && `${activeVacations.size} on vacation`,
        )}>
        {customerCount > 0 && <SearchInput query={query} onChange={setQuery} />}
      </ScreenHeader>
      {renderContent()}
      {!hasNoMatches && (
        <Touchable
          aria-label="Add customer"
          onPress={() => navigation.navigate('CustomerForm', {})}
          style={styles.addButton}>
          <Icon icon={Plus} color="onAccent" size={28} strokeWidth={2.5} />
        </Touchable>
      )}
      <NoticeSnackbar style={styles.snackbar} />
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: {
    paddingHorizontal: 16,
    paddingTop: 8,
    paddingBottom: ADD_BUTTON_SIZE + 24,
  },
  addButton: {
    ...getFloatingShadow(colors),
    position: 'absolute',
    right: 16,
    bottom: 16,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: ADD_BUTTON_SIZE / 2,
    backgroundColor: colors.accent,
  },
  snackbar: {right: ADD_BUTTON_SIZE + 28, bottom: 22},
}));
