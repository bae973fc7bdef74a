import {buildCoordinate, buildRoute} from '@test/builders';
import {advanceTime, pressButton, withinRegion} from '@test/interactions';
import {renderApp} from '@test/renderApp';

/** Stop 1 is 20 m north of the origin, stop 2 is 40 m, and so on. */
async function renderNearestMode(north) {
  const app = await renderApp({customers: buildRoute(4)});
  await pressButton('Next stop by: Route order');
  await driveTo(app, north);
  return app;
}

function driveTo(app, north) {
  return app.locationSource.emitFix({
    ...buildCoordinate({north}),
    speedMetersPerSecond: 3,
  });
}

function getNextAddress() {
  return withinRegion('Next stop').getByText(/Maple Avenue/).props.children;
}

test('route order is the default', async () => {
  const app = await renderApp({customers: buildRoute(4)});

  await driveTo(app, 60);

  expect(getNextAddress()).toBe('1 Maple Avenue');
});

describe('nearest mode', () => {
  test('selects the nearest stop when it is turned on', async () => {
    const app = await renderApp({customers: buildRoute(4)});
    await driveTo(app, 32);

    await pressButton('Next stop by: Route order');

    expect(getNextAddress()).toBe('2 Maple Avenue');
  });

  test('survives a restart', async () => {
    const app = await renderNearestMode(0);

    await app.restart();
    await driveTo(app, 60);

    expect(getNextAddress()).toBe('3 Maple Avenue');
  });

  test.each([
    [54.9, '2 Maple Avenue'],
    [55.1, '3 Maple Avenue'],
  ])('after a drive from 40 m to %d m shows %s', async (north, expected) => {
    const app = await renderNearestMode(40);

    await driveTo(app, north);

    expect(getNextAddress()).toBe(expected);
  });

  test('ignores position jitter while stopped', async () => {
    const app = await renderNearestMode(48);

    await app.locationSource.emitFix(buildCoordinate({north: 58}));

    expect(getNextAddress()).toBe('2 Maple Avenue');
  });

  test('ignores speed jitter while stopped', async () => {
    const app = await renderNearestMode(48);

    await app.locationSource.emitFix({
      ...buildCoordinate({north: 58}),
      speedMetersPerSecond: 1.4,
    });

    expect(getNextAddress()).toBe('2 Maple Avenue');
  });

  test('follows a slow movement of over 20 m', async () => {
    const app = await renderNearestMode(40);

    await app.locationSource.emitFix({
      ...buildCoordinate({north: 61}),
      speedMetersPerSecond: 1,
    });

    expect(getNextAddress()).toBe('3 Maple Avenue');
  });

  test('keeps its stop when a different stop is ticked', async () => {
    const app = await renderNearestMode(40);
    await driveTo(app, 53);

    await pressButton(/^Stop 4/);
    await pressButton('Delivered');

    expect(getNextAddress()).toBe('2 Maple Avenue');
  });

  test('returns to the stop that Undo restores', async () => {
    await renderNearestMode(48);

    await pressButton('Delivered');
    await pressButton('Undo');

    expect(getNextAddress()).toBe('2 Maple Avenue');
  });

  test('keeps its stop through one inaccurate fix', async () => {
    const app = await renderNearestMode(60);

    await app.locationSource.emitFix({accuracyMeters: 150});

    expect(getNextAddress()).toBe('3 Maple Avenue');
  });

  test('falls back to route order after 30 s of inaccurate fixes', async () => {
    const app = await renderNearestMode(60);

    await advanceTime(20_000);
    await app.locationSource.emitFix({accuracyMeters: 150});
    await advanceTime(11_000);
    await app.locationSource.emitFix({accuracyMeters: 150});

    expect(getNextAddress()).toBe('1 Maple Avenue');
  });

  test('falls back to route order when location is denied', async () => {
    const app = await renderNearestMode(60);

    await app.locationSource.emitFailure('denied');

    expect(getNextAddress()).toBe('1 Maple Avenue');
  });
});
