import type {Customer} from '@/entities/customer/customer';
import {normalizeText} from '@/shared/lib/text';

const NUMBER_PATTERN = /^\d/;

/** Splits at punctuation and around digits: "#12b" gives "12" and "b". */
function splitWords(text: string): string[] {
  return normalizeText(text).match(/\d+|[^\d\s,.#/()-]+/g) ?? [];
}

/** Customers are immutable, so each is split once, not once per keystroke. */
const wordCache = new WeakMap<Customer, string[]>();

function getCustomerWords(customer: Customer): string[] {
  let words = wordCache.get(customer);
  if (words === undefined) {
    words = splitWords(`${customer.name ?? ''} ${customer.address}`);
    wordCache.set(customer, words);
  }
  return words;
}

/** A number matches from its first digit: "12" finds 12 and 128, but not 112. */
function isWordMatch(word: string, queryWord: string): boolean {
  return NUMBER_PATTERN.test(queryWord)
    ? word.startsWith(queryWord)
    : word.includes(queryWord);
}

/**
 * Matches every word of `query`, in any order, in the name or the address.
 * Customers with exactly the numbers of `query` come first.
 */
export function searchCustomers(
  customers: Customer[],
  query: string,
): Customer[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) {
    return customers;
  }
  const queryNumbers = queryWords.filter(word => NUMBER_PATTERN.test(word));
  const exactMatches: Customer[] = [];
  const prefixMatches: Customer[] = [];
  for (const customer of customers) {
    const words = getCustomerWords(customer);
    const isMatch = queryWords.every(queryWord =>
      words.some(word => isWordMatch(word, queryWord)),
    );
    if (isMatch) {
      const isExact = queryNumbers.every(number => words.includes(number));
      (isExact ? exactMatches : prefixMatches).push(customer);
    }
  }
  return [...exactMatches, ...prefixMatches];
}
