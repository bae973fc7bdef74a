import {act, fireEvent, screen} from '@testing-library/react-native';
import {MAX_ZOOM, MIN_ZOOM} from '@/shared/lib/mapZoom';
import {LIGHT_COLORS} from '@/shared/theme/colors';
import {buildCoordinate, buildRoute, ORIGIN} from '@test/builders';
import {
  getMarkerBadge,
  getMarkerLabels,
  press,
  pressButton,
} from '@test/interactions';
import {buildGrid, countMarkers} from '@test/mapInteractions';
import {renderApp} from '@test/renderApp';

const CLUSTER_PATTERN = /^\d+ stops$/;

describe('marker appearance', () => {
  test('numbers the stops of the selected day', async () => {
    await renderApp({
      customers: buildRoute(3, index => ({days: index === 0 ? [1] : [1, 2]})),
    });

    await press('radio', 'Tue');

    expect(getMarkerLabels()).toEqual([
      'Stop 1, 2 Maple Avenue',
      'Stop 2, 3 Maple Avenue',
    ]);
  });

  test('draws the next stop larger than the others', async () => {
    await renderApp({customers: buildRoute(2)});

    expect(getMarkerBadge(/^Stop 1/)).toHaveStyle({width: 42});
    expect(getMarkerBadge(/^Stop 2/)).toHaveStyle({width: 30});
  });

  test('draws a skipped stop gray', async () => {
    await renderApp({customers: buildRoute(2)});

    await pressButton('Skip');

    expect(getMarkerBadge(/^Stop 1/)).toHaveStyle({
      backgroundColor: LIGHT_COLORS.inset,
    });
  });
});

describe('marker renders', () => {
  async function renderAndClearRenders() {
    const app = await renderApp({customers: buildRoute(5)});
    await app.locationSource.emitFix();
    app.markerRenders.length = 0;
    return app;
  }

  test('a fix renders no unchanged marker', async () => {
    const app = await renderAndClearRenders();

    await app.locationSource.emitFix({
      ...buildCoordinate({north: 10}),
      speedMetersPerSecond: 10,
    });

    expect(app.markerRenders).toEqual([]);
  });

  test('a tick renders only that stop and the next', async () => {
    const app = await renderAndClearRenders();

    await pressButton('Delivered');

    expect(app.markerRenders.sort()).toEqual([
      'Stop 1, 1 Maple Avenue, delivered',
      'Stop 2, 2 Maple Avenue, next',
    ]);
  });
});

describe('marker selection', () => {
  test('mounts no marker far from the viewport but the next stop', async () => {
    const app = await renderApp({customers: buildRoute(3)});

    await app.locationSource.emitFix(buildCoordinate({east: 3000}));

    expect(getMarkerLabels()).toEqual(['Stop 1, 1 Maple Avenue, next']);
  });

  test('follows a drag that ends right after a zoom button', async () => {
    const app = await renderApp({customers: buildRoute(3)});
    await app.locationSource.emitFix(buildCoordinate({east: 3000}));

    await pressButton('Zoom out');
    await app.routeMap.dragTo(ORIGIN);

    expect(getMarkerLabels()).toHaveLength(3);
  });

  test('mounts at most 200 markers for 3,000 stops at any zoom', async () => {
    const app = await renderApp({customers: buildGrid(3000, 20)});
    const markerCounts = [];

    for (let zoom = MIN_ZOOM; zoom <= MAX_ZOOM; zoom += 0.5) {
      await app.routeMap.pinchTo(zoom);
      markerCounts.push(countMarkers());
    }

    expect(Math.max(...markerCounts)).toBeLessThanOrEqual(200);
  });

  test('keeps the next stop as its own marker among clusters', async () => {
    const app = await renderApp({customers: buildGrid(250, 20)});

    await app.routeMap.pinchTo(10);

    expect(getMarkerLabels()).toEqual(['Stop 1, 1 Maple Avenue, next']);
  });

  test('zooms in on a tapped cluster', async () => {
    const app = await renderApp({customers: buildGrid(250, 20)});
    await app.routeMap.pinchTo(10);

    await pressButton(CLUSTER_PATTERN);

    expect(app.routeMap.getCamera().zoom).toBeGreaterThan(10);
  });

  test('opens the sheet for a cluster that no zoom can split', async () => {
    await renderApp({customers: buildRoute(200, () => ORIGIN)});

    await act(async () => fireEvent.press(screen.getByLabelText('200 stops')));

    expect(screen.getByText('Also at this spot')).toBeVisible();
  });
});
