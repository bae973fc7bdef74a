import {buildCustomer} from '@test/builders';
import {countPapers} from './paperCounts';

test('countPapers sums the copies of each paper, largest first', () => {
  const customers = [
    buildCustomer({paperType: 'Times', copies: 2}),
    buildCustomer({copies: 1}),
    buildCustomer({copies: 2}),
  ];

  expect(countPapers(customers)).toEqual([
    {paperType: 'Herald', copies: 3},
    {paperType: 'Times', copies: 2},
  ]);
});
