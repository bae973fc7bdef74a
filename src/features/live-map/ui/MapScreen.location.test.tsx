import {screen} from '@testing-library/react-native';
import {buildRoute} from '@test/builders';
import {advanceTime, openTab, pressButton} from '@test/interactions';
import {renderApp, setAppState} from '@test/renderApp';

const SEARCHING_MESSAGE = 'Finding your location…';
const DISTANCE_PATTERN = /^\d+ m$/;

const renderRoute = () => renderApp({customers: buildRoute(2)});

describe('location states', () => {
  test('says that it is searching until the first fix', async () => {
    await renderRoute();

    expect(screen.getByText(SEARCHING_MESSAGE)).toBeVisible();
  });

  test('shows the position and no banner after a fix', async () => {
    const app = await renderRoute();

    await app.locationSource.emitFix();

    expect(screen.getByLabelText('Your position')).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each(['denied', 'unavailable'])(
    'removes the dot and the distance when location is %s',
    async failure => {
      const app = await renderRoute();
      await app.locationSource.emitFix();

      await app.locationSource.emitFailure(failure);

      expect(screen.queryByLabelText('Your position')).toBeNull();
      expect(screen.queryByText(DISTANCE_PATTERN)).toBeNull();
    },
  );

  test.each(['denied', 'unavailable'])(
    'links to Settings when location is %s',
    async failure => {
      const app = await renderRoute();
      await app.locationSource.emitFailure(failure);

      await pressButton('Settings');

      expect(app.device.openSettings).toHaveBeenCalledTimes(1);
    },
  );

  test.each([
    [30_000, 1],
    [30_001, 0],
  ])(
    'with a fix that is %d ms old shows %d distances',
    async (ageMs, expectedCount) => {
      const app = await renderRoute();
      await app.locationSource.emitFix();

      await advanceTime(ageMs);

      expect(screen.queryAllByText(DISTANCE_PATTERN)).toHaveLength(
        expectedCount,
      );
    },
  );

  test('gives no distance for a fix that arrives stale', async () => {
    const app = await renderRoute();

    await app.locationSource.emitFix({timestamp: Date.now() - 31_000});

    expect(screen.queryByText(DISTANCE_PATTERN)).toBeNull();
  });

  test.each([
    [100, 1],
    [101, 0],
  ])(
    'with a fix that is accurate to %d m shows %d distances',
    async (accuracyMeters, expectedCount) => {
      const app = await renderRoute();

      await app.locationSource.emitFix({accuracyMeters});

      expect(screen.queryAllByText(DISTANCE_PATTERN)).toHaveLength(
        expectedCount,
      );
    },
  );

  test('removes "Map offline" when the network returns', async () => {
    const app = await renderRoute();
    await app.networkMonitor.setOnline(false);

    await app.networkMonitor.setOnline(true);

    expect(screen.queryByText('Map offline')).toBeNull();
  });
});

describe('location watch', () => {
  test('stops in the background', async () => {
    const app = await renderRoute();

    await setAppState('background');

    expect(app.locationSource.isWatching()).toBe(false);
  });

  test('recovers in the foreground', async () => {
    const app = await renderRoute();
    await setAppState('background');

    await setAppState('active');
    await app.locationSource.emitFix();

    expect(screen.getByText('20 m')).toBeVisible();
  });

  test('discards a fix that expired in the background', async () => {
    const app = await renderRoute();
    await app.locationSource.emitFix();
    await setAppState('background');

    jest.setSystemTime(Date.now() + 60_000);
    await setAppState('active');

    expect(screen.queryByText(DISTANCE_PATTERN)).toBeNull();
  });

  test('recovers after a lost signal', async () => {
    const app = await renderRoute();
    await app.locationSource.emitFailure('unavailable');

    await app.locationSource.emitFix();

    expect(screen.getByText('20 m')).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('searches again after permission is granted in Settings', async () => {
    const app = await renderRoute();
    await app.locationSource.emitFailure('denied');

    await setAppState('background');
    await setAppState('active');

    expect(screen.getByRole('alert')).toHaveTextContent(SEARCHING_MESSAGE);
  });
});

describe('keep-awake', () => {
  test.each([
    ['Map', true],
    ['Today', true],
    ['Customers', false],
  ])('on %s with pending stops is %s', async (tab, expectedState) => {
    const app = await renderRoute();

    await openTab(tab);

    expect(app.device.setKeepAwake).toHaveBeenLastCalledWith(expectedState);
  });

  test('ends with the last pending stop', async () => {
    const app = await renderApp({customers: buildRoute(1)});

    await pressButton('Delivered');

    expect(app.device.setKeepAwake).toHaveBeenLastCalledWith(false);
  });
});
