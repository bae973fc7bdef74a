import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {memo} from 'react';
import {ComplaintFormScreen} from '@/features/complaints/ui/ComplaintFormScreen';
import {CustomerFormScreen} from '@/features/customer-form/ui/CustomerFormScreen';
import {CustomerDetailScreen} from '@/features/customers/ui/CustomerDetailScreen';
import {DayLogScreen} from '@/features/logs/ui/DayLogScreen';
import {TipFormScreen} from '@/features/tips/ui/TipFormScreen';
import {VacationFormScreen} from '@/features/vacations/ui/VacationFormScreen';
import type {StackParamList} from '@/shared/navigation';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export const StackNavigator = memo(function StackNavigator() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
      <Stack.Screen name="CustomerForm" component={CustomerFormScreen} />
      <Stack.Screen name="VacationForm" component={VacationFormScreen} />
      <Stack.Screen name="TipForm" component={TipFormScreen} />
      <Stack.Screen name="ComplaintForm" component={ComplaintFormScreen} />
      <Stack.Screen name="DayLog" component={DayLogScreen} />
    </Stack.Navigator>
  );
});
