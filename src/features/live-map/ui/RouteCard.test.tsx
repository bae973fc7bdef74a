import {screen} from '@testing-library/react-native';
import {
  buildComplaint,
  buildCoordinate,
  buildCustomer,
  buildRoute,
  YESTERDAY,
} from '@test/builders';
import {
  advanceTime,
  press,
  pressButton,
  withinRegion,
} from '@test/interactions';
import {renderApp} from '@test/renderApp';

const getCard = () => withinRegion('Next stop');

describe('next-stop card', () => {
  test('shows the delivery details', async () => {
    await renderApp({
      customers: [
        buildCustomer({
          name: 'Ada',
          notes: 'Side gate',
          copies: 2,
          targetTime: '05:30',
        }),
      ],
    });

    expect(getCard().getByText('1 Maple Avenue')).toBeVisible();
    expect(getCard().getByText('Ada · Side gate')).toBeVisible();
    expect(getCard().getByText('2 × Herald')).toBeVisible();
    expect(getCard().getByText('by 05:30')).toBeVisible();
  });

  test('limits long notes to two lines', async () => {
    const notes = 'x'.repeat(500);
    await renderApp({customers: [buildCustomer({notes})]});

    expect(getCard().getByText(notes)).toHaveProp('numberOfLines', 2);
  });

  test('shows the newest complaint and that it is resolved', async () => {
    const customer = buildCustomer();
    await renderApp({
      customers: [customer],
      complaints: [
        buildComplaint(customer, {resolved: true}),
        buildComplaint(customer, {date: YESTERDAY}),
      ],
    });

    expect(getCard().getByText('Wet, 11 Jan, resolved')).toBeVisible();
  });

  test('updates the distance with each fix', async () => {
    const app = await renderApp({customers: buildRoute(1)});
    await app.locationSource.emitFix();

    await app.locationSource.emitFix(buildCoordinate({north: 12}));

    expect(getCard().getByText('8 m')).toBeVisible();
  });

  test('names the side of the street while driving', async () => {
    const app = await renderApp({customers: buildRoute(1)});

    await app.locationSource.emitFix({
      speedMetersPerSecond: 5,
      headingDegrees: 60,
    });

    expect(getCard().getByText('on the left')).toBeVisible();
  });

  test('names no side while stopped', async () => {
    const app = await renderApp({customers: buildRoute(1)});

    await app.locationSource.emitFix({headingDegrees: 60});

    expect(getCard().queryByText(/^on the/)).toBeNull();
  });
});

describe.each(['Delivered', 'Skip'])('the %s button', label => {
  test('advances to the following stop', async () => {
    await renderApp({customers: buildRoute(3)});

    await pressButton(label);

    expect(getCard().getByText('2 Maple Avenue')).toBeVisible();
  });

  test('gives one haptic pulse', async () => {
    const app = await renderApp({customers: buildRoute(3)});

    await pressButton(label);

    expect(app.device.triggerHaptic).toHaveBeenCalledTimes(1);
  });

  test('can be undone for 5 s', async () => {
    await renderApp({customers: buildRoute(3)});
    await pressButton(label);

    await advanceTime(4999);
    await pressButton('Undo');

    expect(getCard().getByText('1 Maple Avenue')).toBeVisible();
  });

  test('offers no Undo after 5 s', async () => {
    await renderApp({customers: buildRoute(3)});
    await pressButton(label);

    await advanceTime(5000);

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test.each([
    [499, 2],
    [500, 1],
  ])(
    'tapped again after %d ms leaves %d of 3 stops',
    async (delayMs, expectedCount) => {
      await renderApp({customers: buildRoute(3)});
      await pressButton(label);

      await advanceTime(delayMs);
      await pressButton(label);

      expect(
        screen.getByText(`Next · ${expectedCount} of 3 left`),
      ).toBeVisible();
    },
  );

  test('ignores the second half of a double tap on "Back to today"', async () => {
    await renderApp({customers: buildRoute(3)});
    await press('radio', 'Tue');

    await pressButton('Back to today');
    await pressButton(label);

    expect(screen.getByText('Next · 3 of 3 left')).toBeVisible();
  });
});
