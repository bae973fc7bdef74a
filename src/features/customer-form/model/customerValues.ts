import type {Customer, CustomerFields} from '@/entities/customer/customer';
import {DEFAULT_MARKER_COLOR} from '@/entities/customer/markerColors';
import {formatCoordinate, type Coordinate} from '@/shared/lib/geo';
import {normalizeText} from '@/shared/lib/text';
import type {CustomerFormValues} from './customerSchema';

export function getNewCustomerValues(
  lastCustomer: Customer | undefined,
  pin: Coordinate | undefined,
): CustomerFormValues {
  return {
    address: pin ? formatCoordinate(pin) : '',
    days: lastCustomer?.days ?? [],
    color: lastCustomer?.color ?? DEFAULT_MARKER_COLOR.value,
    paperType: lastCustomer?.paperType ?? '',
    copies: '1',
    targetTime: lastCustomer?.targetTime ?? null,
    name: '',
    notes: '',
    isDeliveredNext: false,
  };
}

export function getCustomerValues(customer: Customer): CustomerFormValues {
  return {
    ...getNewCustomerValues(customer, undefined),
    address: customer.address,
    copies: String(customer.copies),
    name: customer.name ?? '',
    notes: customer.notes,
  };
}

/** A paper that differs from one of `knownPapers` only in case or accents takes its spelling. */
export function toCustomerFields(
  values: CustomerFormValues,
  {lat, lng}: Coordinate,
  knownPapers: readonly string[],
): CustomerFields {
  const normalizedPaper = normalizeText(values.paperType);
  return {
    name: values.name || null,
    address: values.address,
    lat,
    lng,
    days: [...values.days].sort(),
    color: values.color,
    paperType:
      knownPapers.find(paper => normalizeText(paper) === normalizedPaper) ??
      values.paperType,
    copies: Number(values.copies),
    targetTime: values.targetTime,
    notes: values.notes,
  };
}
