import {STREET_ZOOM} from '@/shared/lib/mapZoom';
import {
  buildCoordinate,
  buildCustomer,
  buildRoute,
  ORIGIN,
  TODAY,
} from '@test/builders';
import {
  advanceTime,
  openCustomer,
  openTab,
  press,
  pressButton,
} from '@test/interactions';
import {getScreenPoint, resizeCard} from '@test/mapInteractions';
import {renderApp} from '@test/renderApp';

/** The center of the area between the day selector and the card. */
const VISIBLE_CENTER = {x: 160, y: 270};
const AHEAD = buildCoordinate({north: 60});
const ELSEWHERE = buildCoordinate({east: 400});
const DRIVING_EAST = {speedMetersPerSecond: 8, headingDegrees: 90};

async function renderFollowingApp(options = {}) {
  const app = await renderApp({customers: buildRoute(2), ...options});
  await app.locationSource.emitFix();
  return app;
}

describe('follow mode', () => {
  test('centers the driver in the uncovered area', async () => {
    const app = await renderFollowingApp();

    await app.locationSource.emitFix(AHEAD);

    expect(getScreenPoint(app.routeMap, AHEAD)).toEqual(VISIBLE_CENTER);
  });

  test('moves the driver up when the card grows', async () => {
    const app = await renderFollowingApp();

    await resizeCard('Next stop', 300);

    expect(getScreenPoint(app.routeMap, ORIGIN)).toEqual({x: 160, y: 220});
  });

  test('keeps the zoom of a pinch', async () => {
    const app = await renderFollowingApp();

    await app.routeMap.pinchTo(16);
    await app.locationSource.emitFix(AHEAD);

    expect(app.routeMap.getCamera().zoom).toBe(16);
    expect(getScreenPoint(app.routeMap, AHEAD)).toEqual(VISIBLE_CENTER);
  });

  test.each([
    ['Zoom in', STREET_ZOOM + 1],
    ['Zoom out', STREET_ZOOM - 1],
  ])('continues after "%s"', async (label, expectedZoom) => {
    const app = await renderFollowingApp();

    await pressButton(label);
    await app.locationSource.emitFix(AHEAD);

    expect(app.routeMap.getCamera().zoom).toBe(expectedZoom);
    expect(getScreenPoint(app.routeMap, AHEAD)).toEqual(VISIBLE_CENTER);
  });

  test('ends with a drag', async () => {
    const app = await renderFollowingApp();

    await app.routeMap.dragTo(ELSEWHERE);
    await app.locationSource.emitFix(AHEAD);

    expect(app.routeMap.getCamera().center).toEqual(ELSEWHERE);
  });

  test('stays off after a delivery', async () => {
    const app = await renderFollowingApp();
    await app.routeMap.dragTo(ELSEWHERE);

    await pressButton('Delivered');
    await app.locationSource.emitFix(AHEAD);

    expect(app.routeMap.getCamera().center).toEqual(ELSEWHERE);
  });

  test('stays off after a restart on the same day', async () => {
    const app = await renderFollowingApp();
    await app.routeMap.dragTo(ELSEWHERE);

    await app.restart();
    await app.locationSource.emitFix();
    await app.locationSource.emitFix(AHEAD);

    expect(getScreenPoint(app.routeMap, ORIGIN)).toEqual(VISIBLE_CENTER);
  });

  test('resumes with Recentre', async () => {
    const app = await renderFollowingApp();
    await app.routeMap.dragTo(ELSEWHERE);

    await pressButton('Recentre');
    await app.locationSource.emitFix(AHEAD);

    expect(getScreenPoint(app.routeMap, AHEAD)).toEqual(VISIBLE_CENTER);
  });

  test('resumes on a new day', async () => {
    const app = await renderFollowingApp({now: `${TODAY}T23:59:59`});
    await app.routeMap.dragTo(ELSEWHERE);

    await advanceTime(2000);
    await app.locationSource.emitFix(AHEAD);

    expect(getScreenPoint(app.routeMap, AHEAD)).toEqual(VISIBLE_CENTER);
  });

  test('ends with "Show on map", so the customer stays in view', async () => {
    const app = await renderFollowingApp({
      customers: [buildCustomer(ELSEWHERE)],
    });
    await openCustomer('1 Maple Avenue');

    await pressButton('Show on map');
    await app.locationSource.emitFix(AHEAD);

    expect(getScreenPoint(app.routeMap, ELSEWHERE)).toEqual(VISIBLE_CENTER);
  });

  test('is not ended again by an earlier "Show on map"', async () => {
    const app = await renderFollowingApp();
    await openCustomer('1 Maple Avenue');
    await pressButton('Show on map');
    await pressButton('Recentre');

    await openTab('Today');
    await openTab('Map');
    await app.locationSource.emitFix(AHEAD);

    expect(getScreenPoint(app.routeMap, AHEAD)).toEqual(VISIBLE_CENTER);
  });
});

describe('map orientation', () => {
  test('is north-up by default', async () => {
    const app = await renderFollowingApp();

    await app.locationSource.emitFix(DRIVING_EAST);

    expect(app.routeMap.getCamera().heading).toBe(0);
  });

  test('is still heading-up after a restart', async () => {
    const app = await renderFollowingApp();
    await press('switch', 'Heading up');

    await app.restart();
    await app.locationSource.emitFix(DRIVING_EAST);

    expect(app.routeMap.getCamera().heading).toBe(90);
  });

  test('shows more road ahead than behind when heading-up', async () => {
    const app = await renderFollowingApp();

    await press('switch', 'Heading up');

    expect(getScreenPoint(app.routeMap, ORIGIN).y).toBeGreaterThan(
      VISIBLE_CENTER.y,
    );
  });

  test.each([
    [1.49, 90],
    [1.5, 200],
  ])('at %d m/s has a bearing of %d°', async (speed, expectedHeading) => {
    const app = await renderFollowingApp();
    await press('switch', 'Heading up');
    await app.locationSource.emitFix(DRIVING_EAST);

    await app.locationSource.emitFix({
      speedMetersPerSecond: speed,
      headingDegrees: 200,
    });

    expect(app.routeMap.getCamera().heading).toBe(expectedHeading);
  });

  test('returns to north when heading-up is turned off', async () => {
    const app = await renderFollowingApp();
    await press('switch', 'Heading up');
    await app.locationSource.emitFix(DRIVING_EAST);

    await press('switch', 'Heading up');

    expect(app.routeMap.getCamera().heading).toBe(0);
  });
});
