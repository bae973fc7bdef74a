import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {StackScreenProps} from '@/shared/navigation';
import {Banner} from '@/shared/ui/Banner';
import {DeleteButton} from '@/shared/ui/DeleteButton';
import {IconButton} from '@/shared/ui/IconButton';
import {Screen} from '@/shared/ui/Screen';
import {ScreenFooter} from '@/shared/ui/ScreenFooter';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {useStores} from '@/store/storeHooks';
import {NoticeSnackbar} from '@/store/ui/NoticeSnackbar';
import {useSaveSession} from '@/store/useSaveSession';
import {useCustomerDetail} from '../model/useCustomerDetail';
import {CustomerSummaryCard} from './CustomerSummaryCard';
import {ComplaintsCard, TipsCard} from './HistoryCards';

export function CustomerDetailScreen({
  navigation,
  route,
}: StackScreenProps<'CustomerDetail'>) {
  const {customerId} = route.params;
  const insets = useSafeAreaInsets();
  const {recordActions, viewStore} = useStores();
  const {status, runDelete} = useSaveSession(false);
  const detail = useCustomerDetail(customerId);

  if (!detail) {
    // The customer has just been deleted, and the screen is closing.
    return <Screen>{null}</Screen>;
  }
  const {customer, tips, complaints} = detail;

  async function deleteCustomer() {
    await recordActions.deleteCustomer(customerId);
    viewStore.showNotice(`Deleted ${customer.address}`);
  }

  return (
    <Screen>
      <ScreenHeader
        title={customer.address}
        subtitle={customer.name}
        onBack={() => navigation.goBack()}
        action={
          <IconButton
            label="Edit"
            icon={Pencil}
            color="onHeader"
            onPress={() => navigation.navigate('CustomerForm', {customerId})}
          />
        }
      />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          {paddingBottom: insets.bottom + 24},
        ]}>
        <CustomerSummaryCard {...detail} />
        <TipsCard customerId={customerId} tips={tips} />
        <ComplaintsCard customerId={customerId} complaints={complaints} />
        <DeleteButton
          noun="customer"
          consequence={`${customer.address} leaves your route for good, along with their tips, complaints and vacations. Past logs stay as they are.`}
          onDelete={() => runDelete(deleteCustomer)}
        />
      </ScrollView>
      {status.saveError && (
        <ScreenFooter>
          <Banner
            icon={TriangleAlert}
            tone="danger"
            message={status.saveError}
          />
        </ScreenFooter>
      )}
      <NoticeSnackbar style={{bottom: insets.bottom + 12}} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: 10, paddingHorizontal: 16, paddingTop: 12},
});
