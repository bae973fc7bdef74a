import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {buildCoordinate} from '@test/builders';
import {
  HOUSE,
  loadLastCustomer,
  renderEditForm,
  renderLongPressForm,
} from '@test/customerForm';
import {LOOKED_UP_ADDRESS} from '@test/fakes/geocoder';
import {advanceTime, enterText, pressButton} from '@test/interactions';

const HOUSE_COORDINATE_TEXT = '41.49973, -93.90000';
const NEXT_DOOR = buildCoordinate({north: -50});

const getAddressInput = () => screen.getByLabelText('Address');

describe('address of a long-press', () => {
  test('is "Lat, Lng" until the lookup answers', async () => {
    await renderLongPressForm({geocoderBehavior: 'delayed'});

    expect(getAddressInput()).toHaveDisplayValue(HOUSE_COORDINATE_TEXT);
    expect(screen.getByLabelText('Looking up the address')).toBeVisible();
  });

  test('is replaced by an answer within 5 s', async () => {
    await renderLongPressForm({geocoderBehavior: 'delayed'});

    await advanceTime(4900);

    expect(getAddressInput()).toHaveDisplayValue(LOOKED_UP_ADDRESS);
  });

  test('keeps what the driver types during the lookup', async () => {
    await renderLongPressForm({geocoderBehavior: 'delayed'});

    await enterText('Address', '7 Oak');
    await advanceTime(5000);

    expect(getAddressInput()).toHaveDisplayValue('7 Oak');
  });

  test('is saved without waiting for the lookup', async () => {
    const app = await renderLongPressForm({geocoderBehavior: 'delayed'});

    await pressButton('Save');

    expect(await loadLastCustomer(app)).toMatchObject({
      ...HOUSE,
      address: HOUSE_COORDINATE_TEXT,
    });
  });

  test.each(['slow', 'refused', 'malformed', 'missing'])(
    'is saved as "Lat, Lng" after a %s lookup',
    async geocoderBehavior => {
      const app = await renderLongPressForm({geocoderBehavior});
      await advanceTime(5200);

      await pressButton('Save');

      expect((await loadLastCustomer(app)).address).toBe(HOUSE_COORDINATE_TEXT);
    },
  );

  test('can be completed from a nearby street after a failure', async () => {
    await renderLongPressForm({geocoderBehavior: 'refused'});

    await enterText('Address', '14 ma');
    await pressButton('Maple Avenue');

    expect(getAddressInput()).toHaveDisplayValue('14 Maple Avenue');
  });
});

describe('moving the pin', () => {
  test('saves the center of the dragged mini-map', async () => {
    const app = await renderLongPressForm();

    await app.pinMap.dragTo(NEXT_DOOR);
    await pressButton('Save');

    expect(await loadLastCustomer(app)).toMatchObject(NEXT_DOOR);
  });

  test('looks up the new position', async () => {
    const app = await renderLongPressForm();
    app.geocoder.reverse.mockResolvedValue('130 Maple Avenue');

    await app.pinMap.dragTo(NEXT_DOOR);

    expect(getAddressInput()).toHaveDisplayValue('130 Maple Avenue');
  });

  test('discards the answer for the previous position', async () => {
    const app = await renderLongPressForm({geocoderBehavior: 'delayed'});
    app.geocoder.reverse.mockResolvedValue('130 Maple Avenue');

    await app.pinMap.dragTo(NEXT_DOOR);
    await advanceTime(5000);

    expect(getAddressInput()).toHaveDisplayValue('130 Maple Avenue');
  });

  test('keeps a typed address', async () => {
    const app = await renderLongPressForm();
    await enterText('Address', '7 Oak Lane');

    await app.pinMap.dragTo(NEXT_DOOR);

    expect(getAddressInput()).toHaveDisplayValue('7 Oak Lane');
  });

  test('keeps a stored address', async () => {
    const app = await renderEditForm();

    await app.pinMap.dragTo(NEXT_DOOR);

    expect(getAddressInput()).toHaveDisplayValue('1 Maple Avenue');
  });

  test('on the full screen also moves the mini-map', async () => {
    const app = await renderLongPressForm();
    await pressButton('Adjust pin');

    await app.pinMap.dragTo(NEXT_DOOR);
    await pressButton('Use this spot');

    expect(app.pinMap.getCamera().center).toEqual(NEXT_DOOR);
  });

  test('on the full screen cannot be confirmed while the map moves', async () => {
    const app = await renderLongPressForm();
    await pressButton('Adjust pin');

    await app.pinMap.startDrag();

    expect(screen.getByRole('button', {name: 'Use this spot'})).toBeDisabled();
  });

  test('on the full screen is cancelled by Back', async () => {
    const app = await renderLongPressForm();
    await pressButton('Adjust pin');

    await app.pinMap.dragTo(NEXT_DOOR);
    await pressButton('Back');

    expect(app.pinMap.getCamera().center).toEqual(HOUSE);
  });

  test('is not possible while the map is too wide to show a house', async () => {
    const app = await renderLongPressForm();
    await pressButton('Adjust pin');

    await app.pinMap.pinchTo(10);

    expect(screen.getByRole('button', {name: 'Use this spot'})).toBeDisabled();
  });

  test('to the same spot keeps the looked-up address', async () => {
    const app = await renderLongPressForm();
    app.geocoder.reverse.mockRejectedValue(new Error('The lookup failed.'));

    await pressButton('Adjust pin');
    await pressButton('Use this spot');

    expect(getAddressInput()).toHaveDisplayValue(LOOKED_UP_ADDRESS);
  });
});

describe('mini-map', () => {
  const emitKeyboardEvent = name =>
    act(async () =>
      DeviceEventEmitter.emit(name, {
        endCoordinates: {screenY: 340, height: 300},
      }),
    );

  afterEach(() => emitKeyboardEvent('keyboardDidHide'));

  test('hides while the keyboard is open', async () => {
    await renderLongPressForm();

    await emitKeyboardEvent('keyboardDidShow');

    expect(screen.queryByLabelText('Pin map')).toBeNull();
  });

  test('returns at the moved pin when the keyboard closes', async () => {
    const app = await renderLongPressForm();
    await app.pinMap.dragTo(NEXT_DOOR);

    await emitKeyboardEvent('keyboardDidShow');
    await emitKeyboardEvent('keyboardDidHide');

    expect(screen.getByLabelText('Pin map')).toBeVisible();
    expect(app.pinMap.getCamera().center).toEqual(NEXT_DOOR);
  });
});
