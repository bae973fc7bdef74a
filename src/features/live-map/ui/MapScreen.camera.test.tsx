import {screen} from '@testing-library/react-native';
import {HOUSE_ZOOM, STREET_ZOOM, WORLD_CAMERA} from '@/shared/lib/mapZoom';
import {
  buildCoordinate,
  buildCustomer,
  buildRoute,
  ORIGIN,
} from '@test/builders';
import {getMarkerLabels, pressButton} from '@test/interactions';
import {buildGrid, getScreenPoint, resizeCard} from '@test/mapInteractions';
import {renderApp} from '@test/renderApp';

const VISIBLE_CENTER = {x: 160, y: 270};
const FAR_HOUSE = buildCoordinate({north: 2000});

describe('first camera', () => {
  test('is a wide view without a position or customers', async () => {
    const app = await renderApp();

    expect(app.routeMap.getCamera()).toEqual(WORLD_CAMERA);
  });

  test('shows every customer without a position', async () => {
    await renderApp({customers: buildGrid(9, 2000)});

    expect(getMarkerLabels()).toHaveLength(9);
  });

  test('moves to the driver at street zoom with the first fix', async () => {
    const app = await renderApp({customers: buildGrid(9, 2000)});

    await app.locationSource.emitFix();

    expect(app.routeMap.getCamera().zoom).toBe(STREET_ZOOM);
    expect(getScreenPoint(app.routeMap, ORIGIN)).toEqual(VISIBLE_CENTER);
  });

  test('zooms to the first fix after an early Recentre', async () => {
    const app = await renderApp();

    await pressButton('Recentre');
    await app.locationSource.emitFix();

    expect(app.routeMap.getCamera().zoom).toBe(STREET_ZOOM);
  });

  test('keeps the zoom of a pinch when the card resizes', async () => {
    const app = await renderApp({customers: buildGrid(9, 2000)});
    await app.routeMap.pinchTo(18);

    await resizeCard('Next stop', 260);

    expect(app.routeMap.getCamera().zoom).toBe(18);
  });
});

describe('camera after Save', () => {
  test('is where the driver dragged it', async () => {
    const app = await renderApp({customers: buildRoute(1)});
    await app.locationSource.emitFix();
    await app.routeMap.dragTo(FAR_HOUSE);
    const expectedCamera = app.routeMap.getCamera();

    await app.routeMap.longPress(FAR_HOUSE);
    await pressButton('Save');
    await app.locationSource.emitFix();

    expect(app.routeMap.getCamera()).toEqual(expectedCamera);
  });

  test('does not refit the route when location is denied', async () => {
    const app = await renderApp({customers: buildRoute(1)});
    await app.locationSource.emitFailure('denied');
    const expectedCamera = app.routeMap.getCamera();

    await app.routeMap.longPress(buildCoordinate({east: 60}));
    await pressButton('Save');
    await resizeCard('Next stop', 260);

    expect(app.routeMap.getCamera()).toEqual(expectedCamera);
  });
});

describe('long-press', () => {
  test('opens the form with under 3 km in view', async () => {
    const app = await renderApp({customers: buildRoute(1)});
    await app.routeMap.pinchTo(13.7);

    await app.routeMap.longPress(ORIGIN);

    expect(screen.getByText('New customer')).toBeVisible();
  });

  test('zooms in there and says so with over 3 km in view', async () => {
    const app = await renderApp({customers: buildRoute(1)});
    await app.routeMap.pinchTo(13.5);

    await app.routeMap.longPress(FAR_HOUSE);

    expect(
      screen.getByText('Zoomed in. Now long-press the house.'),
    ).toBeVisible();
    expect(app.routeMap.getCamera().zoom).toBe(HOUSE_ZOOM);
    expect(getScreenPoint(app.routeMap, FAR_HOUSE)).toEqual(VISIBLE_CENTER);
  });
});

describe('an off-screen next stop', () => {
  async function renderFarFromStop() {
    const app = await renderApp({customers: [buildCustomer(FAR_HOUSE)]});
    await app.locationSource.emitFix();
    return app;
  }

  test.each(['Show next stop, 1', '1 Maple Avenue'])(
    'is shown by a tap on "%s"',
    async label => {
      const app = await renderFarFromStop();

      await pressButton(label);

      expect(getScreenPoint(app.routeMap, FAR_HOUSE)).toEqual(VISIBLE_CENTER);
    },
  );

  test('loses its edge indicator when it comes into view', async () => {
    const app = await renderFarFromStop();

    await app.locationSource.emitFix(FAR_HOUSE);

    expect(screen.queryByLabelText(/^Show next stop/)).toBeNull();
  });
});
