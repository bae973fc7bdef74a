import {act, fireEvent, screen} from '@testing-library/react-native';
import {ORIGIN} from '@test/builders';
import {
  HOUSE,
  loadCustomers,
  loadLastCustomer,
  renderAddressForm,
  renderEditForm,
  renderLongPressForm,
} from '@test/customerForm';
import {LOOKED_UP_COORDINATE} from '@test/fakes/geocoder';
import {advanceTime, enterText, pressButton} from '@test/interactions';

const ADDRESS = '7 Oak Lane';
const DELAYED = {geocoderBehavior: 'delayed'};

async function placePin(app, coordinate) {
  await app.pinMap.dragTo(coordinate);
  await pressButton('Use this spot');
}

describe('"Find on map"', () => {
  test('shows the result in the mini-map', async () => {
    const app = await renderAddressForm(ADDRESS);

    await pressButton('Find on map');

    expect(app.pinMap.getCamera().center).toEqual(LOOKED_UP_COORDINATE);
  });

  test('searches without stray spaces', async () => {
    const app = await renderAddressForm('  7  Oak Lane ');

    await pressButton('Find on map');

    expect(app.geocoder.forward).toHaveBeenCalledWith(ADDRESS);
  });

  test('can be repeated with a corrected address', async () => {
    const app = await renderAddressForm(ADDRESS);
    await pressButton('Find on map');
    app.geocoder.forward.mockResolvedValue(HOUSE);

    await enterText('Address', '7 Oak Lane, Adel');
    await pressButton('Find on map');

    expect(app.pinMap.getCamera().center).toEqual(HOUSE);
  });

  test('moves a stored customer to a changed address', async () => {
    const app = await renderEditForm();

    await enterText('Address', ADDRESS);
    await pressButton('Find on map');
    await pressButton('Save');

    expect(await loadLastCustomer(app)).toMatchObject(LOOKED_UP_COORDINATE);
  });

  test('is not offered for a long-pressed house', async () => {
    await renderLongPressForm();

    await enterText('Address', ADDRESS);

    expect(screen.queryByLabelText('Find on map')).toBeNull();
  });

  test('discards the result for an address that was edited since', async () => {
    await renderAddressForm(ADDRESS, DELAYED);
    await pressButton('Find on map');

    await enterText('Address', '9 Elm Street');
    await advanceTime(5000);

    expect(screen.queryByLabelText('Pin map')).toBeNull();
  });

  test('does not ask again for a pin that was placed meanwhile', async () => {
    const app = await renderAddressForm(ADDRESS, {geocoderBehavior: 'slow'});
    await pressButton('Find on map');

    await pressButton('Place pin');
    await placePin(app, HOUSE);
    await advanceTime(5200);

    expect(screen.queryByLabelText('Use this spot')).toBeNull();
  });
});

describe('Save without a pin', () => {
  test('stores the looked-up position', async () => {
    const app = await renderAddressForm(ADDRESS);

    await pressButton('Save');

    expect(await loadLastCustomer(app)).toMatchObject({
      address: ADDRESS,
      ...LOOKED_UP_COORDINATE,
    });
  });

  test.each(['slow', 'refused', 'malformed', 'missing'])(
    'asks for the pin after a %s lookup',
    async geocoderBehavior => {
      const app = await renderAddressForm(ADDRESS, {geocoderBehavior});

      await pressButton('Save');
      await advanceTime(5200);

      expect(screen.getByText(/^Couldn’t look up that address/)).toBeVisible();
      expect(await loadCustomers(app)).toEqual([]);
    },
  );

  test('keeps the typed address for the pin that it asked for', async () => {
    const app = await renderAddressForm(ADDRESS, {geocoderBehavior: 'missing'});
    await pressButton('Save');

    await placePin(app, HOUSE);
    await pressButton('Save');

    expect(await loadLastCustomer(app)).toMatchObject({
      address: ADDRESS,
      ...HOUSE,
    });
  });

  test('includes a field that was edited during the lookup', async () => {
    const app = await renderAddressForm(ADDRESS, DELAYED);
    await pressButton('Save');

    await enterText('Name (optional)', 'Ada');
    await advanceTime(5000);

    expect((await loadLastCustomer(app)).name).toBe('Ada');
  });

  test('stores nothing when the address is edited during the lookup', async () => {
    const app = await renderAddressForm(ADDRESS, DELAYED);
    await pressButton('Save');

    await enterText('Address', '9 Elm Street');
    await advanceTime(5000);

    expect(await loadCustomers(app)).toEqual([]);
  });

  test('prefers a pin that is placed during the lookup', async () => {
    const app = await renderAddressForm(ADDRESS, DELAYED);
    await pressButton('Save');

    await pressButton('Place pin');
    await placePin(app, HOUSE);
    await pressButton('Save');
    await advanceTime(5000);

    expect(await loadCustomers(app)).toMatchObject([HOUSE]);
  });
});

test('editing and submitting the address does not move the pin', async () => {
  const app = await renderEditForm();

  await enterText('Address', ADDRESS);
  await act(async () =>
    fireEvent(screen.getByLabelText('Address'), 'submitEditing'),
  );
  await pressButton('Save');

  expect(await loadLastCustomer(app)).toMatchObject({
    address: ADDRESS,
    ...ORIGIN,
  });
});
