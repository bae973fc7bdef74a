import {screen} from '@testing-library/react-native';
import {buildComplaint, buildCustomer, TODAY, YESTERDAY} from '@test/builders';
import {enterText, openCustomer, press, pressButton} from '@test/interactions';
import {renderApp} from '@test/renderApp';

const customer = buildCustomer();

async function openDetail(complaints = []) {
  const app = await renderApp({customers: [customer], complaints});
  await openCustomer(customer.address);
  return app;
}

test('a new complaint is stored open and dated today', async () => {
  const app = await openDetail();
  await pressButton('Add complaint');

  await press('radio', 'Wrong paper');
  await enterText('What happened', ' Got the Times ');
  await pressButton('Save');

  expect((await app.repository.loadCollections()).complaints).toMatchObject([
    {
      category: 'wrongPaper',
      text: 'Got the Times',
      date: TODAY,
      resolved: false,
    },
  ]);
});

test('an empty form names each missing field', async () => {
  await openDetail();
  await pressButton('Add complaint');

  await pressButton('Save');

  expect(screen.getByText('Choose a category.')).toBeVisible();
  expect(screen.getByText('Write what happened.')).toBeVisible();
});

test('complaints are listed newest first', async () => {
  await openDetail([
    buildComplaint(customer, {date: YESTERDAY}),
    buildComplaint(customer, {date: TODAY}),
    buildComplaint(customer, {date: '2026-12-01'}),
  ]);

  expect(screen.getAllByText(/^Wet/).map(text => text.props.children)).toEqual([
    'Wet · 11 Jan 2027',
    'Wet · 10 Jan 2027',
    'Wet · 1 Dec 2026',
  ]);
});

test('the switch marks a complaint as resolved', async () => {
  await openDetail([buildComplaint(customer)]);
  await pressButton('Left on the lawn');

  await press('switch', 'Resolved');
  await pressButton('Save');

  expect(screen.getByText('Resolved')).toBeVisible();
  expect(screen.queryByText('Open')).toBeNull();
});

test('a complaint is deleted after confirmation', async () => {
  await openDetail([buildComplaint(customer)]);
  await pressButton('Left on the lawn');

  await pressButton('Delete complaint');
  await pressButton('Delete');

  expect(screen.getByText('No complaints.')).toBeVisible();
});
