import {screen} from '@testing-library/react-native';
import {buildCustomer, buildTip, TODAY, YESTERDAY} from '@test/builders';
import {
  enterText,
  openCustomer,
  pickDateOrTime,
  pressButton,
  withinRegion,
} from '@test/interactions';
import {renderApp} from '@test/renderApp';

const customer = buildCustomer();

async function openDetail(tips = []) {
  const app = await renderApp({customers: [customer], tips});
  await openCustomer(customer.address);
  return app;
}

test('the amount opens focused, with the decimal keypad', async () => {
  await openDetail();

  await pressButton('Add tip');

  expect(screen.getByLabelText('Amount')).toHaveProp('inputMode', 'decimal');
  expect(screen.getByLabelText('Amount')).toHaveProp('autoFocus', true);
});

test('stores integer cents, the chosen date and the trimmed note', async () => {
  const app = await openDetail();
  await pressButton('Add tip');

  await enterText('Amount', ' $2,50 ');
  await pickDateOrTime('Date', YESTERDAY);
  await enterText('Note (optional)', '  In the mailbox ');
  await pressButton('Save');

  expect((await app.repository.loadCollections()).tips).toMatchObject([
    {
      customerId: customer.id,
      amountCents: 250,
      date: YESTERDAY,
      note: 'In the mailbox',
    },
  ]);
});

test('an invalid amount shows its cause and stays as typed', async () => {
  await openDetail();
  await pressButton('Add tip');

  await enterText('Amount', '1,234');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/thousands or decimals/);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,234');
});

test('tips are listed newest first', async () => {
  await openDetail([
    buildTip(customer, {date: TODAY, note: 'Note 2'}),
    buildTip(customer, {date: YESTERDAY, note: 'Note 1'}),
    buildTip(customer, {date: TODAY, note: 'Note 3'}),
  ]);

  const notes = screen.getAllByText(/^Note/).map(text => text.props.children);

  expect(notes).toEqual(['Note 3', 'Note 2', 'Note 1']);
});

test('editing replaces the tip in the total', async () => {
  await openDetail([buildTip(customer, {note: 'Card'}), buildTip(customer)]);
  await pressButton('Card');

  await enterText('Amount', '.10');
  await pressButton('Save');

  expect(screen.getByLabelText('Total 5.10')).toBeVisible();
});

test('an amount in the thousands saves unchanged', async () => {
  await openDetail([buildTip(customer, {note: 'Card', amountCents: 123_400})]);
  await pressButton('Card');

  await pressButton('Save');

  expect(screen.getByLabelText('Total 1,234.00')).toBeVisible();
});

test('an edited tip is deleted without a discard prompt', async () => {
  await openDetail([buildTip(customer, {note: 'Card'})]);
  await pressButton('Card');
  await enterText('Amount', '7');

  await pressButton('Delete tip');
  await pressButton('Delete');

  expect(withinRegion('Tips').getByText('No tips yet.')).toBeVisible();
});
