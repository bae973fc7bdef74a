import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {LocalDate} from './lib/dates';
import type {Coordinate} from './lib/geo';

export type TabParamList = {
  Map: {focusCoordinate: Coordinate} | undefined;
  Today: undefined;
  Customers: undefined;
  Logs: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  CustomerDetail: {customerId: string};
  CustomerForm: {customerId?: string; pin?: Coordinate};
  VacationForm: {customerId: string};
  TipForm: {customerId: string; tipId?: string};
  ComplaintForm: {customerId: string; complaintId?: string};
  DayLog: {date: LocalDate};
};

export type StackScreenProps<RouteName extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, RouteName>;

declare global {
  // React Navigation types `useNavigation` through this declaration merge.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
