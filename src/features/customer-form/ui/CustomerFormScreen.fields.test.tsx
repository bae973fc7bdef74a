import {screen} from '@testing-library/react-native';
import {buildCustomer} from '@test/builders';
import {
  loadCustomers,
  loadLastCustomer,
  renderEditForm,
  renderLongPressForm,
} from '@test/customerForm';
import {enterText, pickDateOrTime, pressButton} from '@test/interactions';

describe('an invalid field', () => {
  test.each([
    ['Address', '   ', 'Enter an address.'],
    ['Copies', '21', 'Enter 1 to 20 copies.'],
    [
      'Name (optional)',
      'x'.repeat(81),
      'Keep the name to 80 characters (1 too many).',
    ],
  ])('%s says what to fix and keeps its text', async (label, text, message) => {
    await renderLongPressForm();
    await enterText(label, text);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText(label).props.value).toBe(text);
  });

  test('asks for a delivery day', async () => {
    await renderLongPressForm({customers: []});

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Choose at least one delivery day.',
    );
  });

  test('loses its message once it is corrected', async () => {
    await renderLongPressForm();
    await enterText('Copies', '0');
    await pressButton('Save');

    await enterText('Copies', '2');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('saved fields', () => {
  test('are the same for messy and clean typing', async () => {
    const app = await renderLongPressForm();
    await enterText('Address', '  7   Oak Lane ');
    await enterText('Paper', ' hÉrald ');
    await enterText('Copies', ' 02 ');
    await enterText('Name (optional)', '  ');
    await enterText('Notes (optional)', ' Side gate\n');

    await pressButton('Save');

    expect(await loadLastCustomer(app)).toMatchObject({
      address: '7 Oak Lane',
      paperType: 'Herald',
      copies: 2,
      name: null,
      notes: 'Side gate',
    });
  });

  test('include the picked target time', async () => {
    const app = await renderLongPressForm();

    await pickDateOrTime('Target time', '04:45');
    await pressButton('Save');

    expect((await loadLastCustomer(app)).targetTime).toBe('04:45');
  });

  test('omit a cleared target time', async () => {
    const app = await renderEditForm([buildCustomer({targetTime: '05:00'})]);

    await pressButton('Clear target time');
    await pressButton('Save');

    expect((await loadLastCustomer(app)).targetTime).toBeNull();
  });

  test('are unchanged by an edit of nothing', async () => {
    const customer = buildCustomer({name: 'Ada', copies: 3, notes: 'Dog'});
    const app = await renderEditForm([customer]);

    await pressButton('Save');

    expect(await loadCustomers(app)).toEqual([
      {...customer, updatedAt: expect.any(String)},
    ]);
  });
});

test.each([
  ['19', 'More copies', '20'],
  ['2', 'Fewer copies', '1'],
])('from %s copies, "%s" stops at %s', async (text, label, expectedText) => {
  await renderLongPressForm();
  await enterText('Copies', text);

  await pressButton(label);

  expect(screen.getByLabelText('Copies')).toHaveDisplayValue(expectedText);
  expect(screen.getByRole('button', {name: label})).toBeDisabled();
});
