import {useNavigation} from '@react-navigation/native';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import {
  formatVacationEnd,
  getActiveVacations,
} from '@/entities/vacation/vacation';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import {useRecordsState, useStores} from '../storeHooks';

interface CustomerVacationSwitchProps {
  customerId: string;
  /** Called before the vacation form opens. */
  onNavigate?: () => void;
}

export function CustomerVacationSwitch({
  customerId,
  onNavigate,
}: CustomerVacationSwitchProps) {
  const navigation = useNavigation();
  const {recordActions} = useStores();
  const vacation = useRecordsState(({records, today}) =>
    getActiveVacations(records.vacations, today).get(customerId),
  );

  function toggleVacation(isOn: boolean) {
    if (isOn) {
      onNavigate?.();
      navigation.navigate('VacationForm', {customerId});
    } else {
      recordActions.endVacation(customerId);
    }
  }

  return (
    <SwitchRow
      icon={TreePalm}
      label="Vacation"
      description={vacation ? formatVacationEnd(vacation) : 'Pause deliveries'}
      isOn={vacation !== undefined}
      onChange={toggleVacation}
    />
  );
}
