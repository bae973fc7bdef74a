import {act, fireEvent, screen} from '@testing-library/react-native';
import {DEFAULT_SETTINGS} from '@/entities/settings/settings';
import {buildCustomer, buildDayLog, buildRoute, TODAY} from '@test/builders';
import {
  loadCustomers,
  loadLastCustomer,
  renderLongPressForm,
} from '@test/customerForm';
import {LOOKED_UP_ADDRESS} from '@test/fakes/geocoder';
import {
  enterText,
  getMarkerLabels,
  press,
  pressButton,
} from '@test/interactions';

describe('a new customer', () => {
  test('takes the defaults of the last one added', async () => {
    const defaults = {
      days: [1, 3],
      color: '#D92D3A',
      paperType: 'Times',
      targetTime: '05:30',
    };
    const app = await renderLongPressForm({
      customers: [
        buildCustomer(),
        buildCustomer({...defaults, name: 'Ada', copies: 3, routeOrder: -1}),
      ],
    });

    await pressButton('Save');

    expect(await loadLastCustomer(app)).toMatchObject({
      ...defaults,
      name: null,
      copies: 1,
    });
  });

  test('has no days selected when it is the first', async () => {
    await renderLongPressForm({customers: []});

    expect(screen.queryByRole('checkbox', {checked: true})).toBeNull();
  });

  test.each([
    ['Every day', [0, 1, 2, 3, 4, 5, 6]],
    ['Mon–Fri', [1, 2, 3, 4, 5]],
    ['Weekend', [0, 6]],
  ])('takes the days of the preset "%s"', async (label, expectedDays) => {
    const app = await renderLongPressForm({customers: []});

    await pressButton(label);
    await pressButton('Save');

    expect((await loadLastCustomer(app)).days).toEqual(expectedDays);
  });

  test('is offered the papers in use', async () => {
    await renderLongPressForm({
      customers: [buildCustomer({paperType: 'Times'}), buildCustomer()],
    });

    await press('radio', 'Times');

    expect(screen.getByLabelText('Paper')).toHaveDisplayValue('Times');
  });

  test('is confirmed with its days when it is not due today', async () => {
    await renderLongPressForm({customers: [buildCustomer({days: [2, 4]})]});

    await pressButton('Save');

    expect(screen.getByText('Saved for Tue, Thu')).toBeVisible();
  });

  test('is saved once on a double tap', async () => {
    const app = await renderLongPressForm();
    const saveButton = screen.getByRole('button', {name: 'Save'});

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await loadCustomers(app)).toHaveLength(2);
  });

  test('stays in the form when the write fails', async () => {
    const app = await renderLongPressForm();
    await enterText('Name (optional)', 'Ada');
    app.storage.failsWrites = true;

    await pressButton('Save');

    expect(screen.getByText(/^Couldn’t save/)).toBeVisible();
    expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('Ada');
  });

  test('is refused beyond 3,000 customers', async () => {
    await renderLongPressForm({
      customers: buildRoute(3000, () => ({days: [2]})),
    });

    await pressButton('Save');

    expect(screen.getByText(/^A route holds up to 3,?000/)).toBeVisible();
  });
});

describe('position in the route', () => {
  function renderRouteUnderWay(options = {}) {
    const customers = buildRoute(2);
    return renderLongPressForm({
      customers,
      dayLogs: [buildDayLog(TODAY, customers, ['05:00'])],
      ...options,
    });
  }

  test('is the end by default', async () => {
    await renderRouteUnderWay();

    await pressButton('Save');

    expect(getMarkerLabels()).toContain(
      `Stop 3, ${LOOKED_UP_ADDRESS}, pending`,
    );
  });

  test('is before the pending stops with "Deliver next"', async () => {
    await renderRouteUnderWay();

    await press('switch', 'Deliver next');
    await pressButton('Save');

    expect(getMarkerLabels()).toContain(`Stop 2, ${LOOKED_UP_ADDRESS}, next`);
  });

  test('cannot be chosen before the first delivery', async () => {
    await renderLongPressForm();

    expect(screen.queryByText('Deliver next')).toBeNull();
  });

  test('cannot be chosen in nearest mode', async () => {
    await renderRouteUnderWay({
      settings: {...DEFAULT_SETTINGS, nextStopMode: 'nearest'},
    });

    expect(screen.queryByText('Deliver next')).toBeNull();
  });

  test('cannot be chosen for a customer who is not due today', async () => {
    await renderRouteUnderWay();

    await pressButton('Weekend');

    expect(screen.queryByText('Deliver next')).toBeNull();
  });
});
