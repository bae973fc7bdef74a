import type {Customer} from '@/entities/customer/customer';
import {normalizeText} from '@/shared/lib/text';

/** Customers are immutable, so each is normalized once, not once per keystroke. */
const searchTextCache = new WeakMap<Customer, string>();

function getSearchText(customer: Customer): string {
  let text = searchTextCache.get(customer);
  if (text === undefined) {
    text = normalizeText(`${customer.name ?? ''} ${customer.address}`);
    searchTextCache.set(customer, text);
  }
  return text;
}

/** Matches every word of `query`, in any order, in the name or the address. */
export function searchCustomers(
  customers: Customer[],
  query: string,
): Customer[] {
  const words = normalizeText(query)
    .split(/[\s,.]+/)
    .filter(Boolean);
  return words.length === 0
    ? customers
    : customers.filter(customer => {
        const text = getSearchText(customer);
        return words.every(word => text.includes(word));
      });
}
