import {weakMapMemoize} from '@reduxjs/toolkit';
import type {Schemas} from '../../api/types';
import {buildSearchText, createSearchMatcher} from '../../utils/search';

type Customer = Schemas['Customer'];
type LoansByCustomerId = ReadonlyMap<string, Schemas['LoanAccount'][]>;

type CustomerSearch = {
  /** Stops at `limit` matches. */
  findMatches(query: string, limit: number): Customer[];
  /** Builds the search text of up to `count` more customers. Returns whether any remain. */
  indexNext(count: number): boolean;
};

// Memoized, because each pull that changes a balance starts a new search.
const getSearchText = weakMapMemoize(
  ({name, phone}: Customer, ...accountNumbers: (string | null)[]) =>
    buildSearchText([name, phone, ...accountNumbers]),
);

/** Normalizing text costs far more than matching it, so each search text is built once, on demand. */
export function createCustomerSearch(
  customers: readonly Customer[],
  loansByCustomerId: LoansByCustomerId,
): CustomerSearch {
  const searchTexts: string[] = [];
  const buildCustomerText = (customer: Customer): string =>
    getSearchText(
      customer,
      ...(loansByCustomerId.get(customer.id) ?? []).map(
        loan => loan.accountNumber,
      ),
    );

  return {
    findMatches(query, limit) {
      const isMatch = createSearchMatcher(query);
      const matches: Customer[] = [];
      customers.some((customer, index) => {
        searchTexts[index] ??= buildCustomerText(customer);
        if (isMatch(searchTexts[index])) {
          matches.push(customer);
        }
        return matches.length >= limit;
      });
      return matches;
    },
    indexNext(count) {
      const startIndex = searchTexts.length;
      searchTexts.push(
        ...customers
          .slice(startIndex, startIndex + count)
          .map(buildCustomerText),
      );
      return searchTexts.length < customers.length;
    },
  };
}
