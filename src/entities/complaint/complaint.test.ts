import {buildComplaint, buildCustomer, TODAY, YESTERDAY} from '@test/builders';
import {getLastComplaint} from './complaint';

const customer = buildCustomer();

describe('getLastComplaint', () => {
  test('selects the newest date, not the latest entered', () => {
    const complaints = [TODAY, YESTERDAY].map(date =>
      buildComplaint(customer, {date}),
    );

    expect(getLastComplaint(complaints, customer.id)).toBe(complaints[0]);
  });

  test('selects the latest entered of one date', () => {
    const complaints = [buildComplaint(customer), buildComplaint(customer)];

    expect(getLastComplaint(complaints, customer.id)).toBe(complaints[1]);
  });

  test('ignores other customers', () => {
    const complaints = [buildComplaint(buildCustomer())];

    expect(getLastComplaint(complaints, customer.id)).toBeUndefined();
  });
});
