import {screen} from '@testing-library/react-native';
import {buildCoordinate, buildCustomer} from '@test/builders';
import {
  HOUSE,
  loadCustomers,
  renderEditForm,
  renderLongPressForm,
} from '@test/customerForm';
import {enterText, pressButton} from '@test/interactions';

const DUPLICATE_TITLE = 'Already a customer here';
const DISCARD_TITLE = 'Discard your changes?';

describe('duplicate pin', () => {
  async function saveNearNeighbor(distanceMeters) {
    const coordinate = buildCoordinate({north: -30, east: distanceMeters});
    const app = await renderLongPressForm({
      customers: [buildCustomer({...coordinate, days: [2]})],
    });
    await pressButton('Save');
    return app;
  }

  test('names a neighbor of any day within 5 m', async () => {
    await saveNearNeighbor(4.9);

    expect(screen.getByText(/within 5 m of 1 Maple Avenue/)).toBeVisible();
  });

  test('is not reported beyond 5 m', async () => {
    const app = await saveNearNeighbor(5.1);

    expect(await loadCustomers(app)).toHaveLength(2);
  });

  test.each([
    ['Save anyway', 2],
    ['Cancel', 1],
  ])('answered with "%s" leaves %d customers', async (label, expectedCount) => {
    const app = await saveNearNeighbor(0);

    await pressButton(label);

    expect(await loadCustomers(app)).toHaveLength(expectedCount);
  });

  test('excludes the customer being edited', async () => {
    const app = await renderEditForm();

    await app.pinMap.dragTo(buildCoordinate({east: 2}));
    await pressButton('Save');

    expect(screen.queryByText(DUPLICATE_TITLE)).toBeNull();
  });
});

describe('leaving the form', () => {
  test('asks nothing when only the lookup changed it', async () => {
    await renderLongPressForm();

    await pressButton('Back');

    expect(screen.queryByText('New customer')).toBeNull();
  });

  test('asks after the pin has moved', async () => {
    const app = await renderEditForm();
    await app.pinMap.dragTo(HOUSE);

    await pressButton('Back');

    expect(screen.getByText(DISCARD_TITLE)).toBeVisible();
  });

  test('keeps typed text with "Keep editing"', async () => {
    await renderLongPressForm();
    await enterText('Name (optional)', 'Ada');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('Ada');
  });

  test('closes without saving with "Discard"', async () => {
    const app = await renderLongPressForm();
    await enterText('Name (optional)', 'Ada');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.queryByText('New customer')).toBeNull();
    expect(await loadCustomers(app)).toHaveLength(1);
  });
});
