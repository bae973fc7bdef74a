import {screen} from '@testing-library/react-native';
import {LIGHT_COLORS} from '@/shared/theme/colors';
import {
  buildCustomer,
  buildDayLog,
  buildRoute,
  ORIGIN,
  TODAY,
  YESTERDAY,
} from './builders';
import {LOOKED_UP_ADDRESS} from './fakes/geocoder';
import {
  advanceTime,
  enterText,
  getMarkerBadge,
  getMarkerLabels,
  openCustomer,
  openTab,
  press,
  pressButton,
  withinRegion,
} from './interactions';
import {renderApp} from './renderApp';

const RED = '#D92D3A';

async function addTip(amount) {
  await pressButton('Add tip');
  await enterText('Amount', amount);
  await pressButton('Save');
}

describe('acceptance checks', () => {
  test('1. Add the first customer', async () => {
    const app = await renderApp();
    await app.locationSource.emitFix();

    await app.routeMap.longPress(ORIGIN);
    await press('checkbox', 'Mon');
    await press('checkbox', 'Wed');
    await press('radio', 'Red');
    await pressButton('Save');

    expect(getMarkerBadge(/^Stop 1/)).toHaveStyle({backgroundColor: RED});
    await press('radio', 'Tue');
    expect(getMarkerLabels()).toEqual([]);
    await press('radio', 'Wed');
    expect(getMarkerBadge(/^Stop 1/)).toHaveStyle({backgroundColor: RED});
    await openTab('Customers');
    expect(screen.getByText('1 on the route')).toBeVisible();
    expect(screen.getByRole('button', {name: LOOKED_UP_ADDRESS})).toBeVisible();
  });

  test('2. Filter by day', async () => {
    await renderApp({
      customers: [
        buildCustomer({address: 'A', days: [1]}),
        buildCustomer({address: 'B', days: [2]}),
      ],
    });

    await press('radio', 'Tue');

    expect(getMarkerLabels()).toEqual(['Stop 1, B']);
  });

  test('3. Tick a delivery', async () => {
    await renderApp({customers: buildRoute(3, () => ({color: RED}))});
    await openTab('Today');

    await press('checkbox', '1 Maple Avenue');

    expect(screen.getByText('05:12')).toBeVisible();
    expect(screen.getByText('2/3 remaining')).toBeVisible();
    await openTab('Map');
    expect(getMarkerBadge(/^Stop 1/)).toHaveStyle({
      backgroundColor: LIGHT_COLORS.card,
      borderColor: RED,
    });
  });

  test('4. Late flag', async () => {
    await renderApp({customers: [buildCustomer({targetTime: '05:00'})]});
    await openTab('Today');

    await press('checkbox', '1 Maple Avenue');

    expect(screen.getByText('Late')).toHaveStyle({color: LIGHT_COLORS.danger});
    await openTab('Logs');
    expect(screen.getByText('1 late')).toBeVisible();
  });

  test('5. Remove and undo', async () => {
    await renderApp({customers: buildRoute(3)});
    await openTab('Today');

    await pressButton('Skip 2 Maple Avenue');
    expect(screen.getByText('2/3 remaining')).toBeVisible();
    await advanceTime(4900);
    await pressButton('Undo');

    expect(screen.getByText('3/3 remaining')).toBeVisible();
    expect(
      screen.getByRole('checkbox', {name: '2 Maple Avenue'}),
    ).toBeEnabled();
  });

  test('6. Vacation from marker', async () => {
    const app = await renderApp({customers: [buildCustomer()]});

    await pressButton(/^Stop 1/);
    await press('switch', 'Vacation');
    await pressButton('Save');

    expect(getMarkerLabels()).toEqual([]);
    expect((await app.repository.loadDayLog(TODAY)).entries).toEqual([]);

    await openCustomer('1 Maple Avenue');
    await press('switch', 'Vacation');
    await pressButton('Back');
    await openTab('Map');

    expect(getMarkerLabels()).toEqual(['Stop 1, 1 Maple Avenue, next']);
    expect((await app.repository.loadDayLog(TODAY)).entries).toMatchObject([
      {status: 'pending'},
    ]);
  });

  test('7. Tip record', async () => {
    await renderApp({customers: [buildCustomer()]});
    await openCustomer('1 Maple Avenue');

    await addTip('5.00');
    await addTip('2.50');

    expect(screen.getAllByText('Tip')).toHaveLength(2);
    expect(screen.getByLabelText('Total 7.50')).toHaveTextContent('7.50');
  });

  test('8. Complaint history', async () => {
    await renderApp({customers: [buildCustomer()]});
    await openCustomer('1 Maple Avenue');

    await pressButton('Add complaint');
    await press('radio', 'Wet');
    await enterText('What happened', 'Soaked through');
    await pressButton('Save');

    expect(
      withinRegion('Complaints').getByText('Soaked through'),
    ).toBeVisible();
    await pressButton('Back');
    await openTab('Map');
    expect(
      withinRegion('Next stop').getByText('Wet, 11 Jan · Soaked through'),
    ).toBeVisible();
  });

  test('9. Past logs', async () => {
    const customers = buildRoute(5);
    const times = ['04:01', '04:02', '04:03', '04:04'];
    await renderApp({
      customers,
      dayLogs: [buildDayLog(YESTERDAY, customers, times)],
    });

    await openTab('Logs');
    await pressButton(/10 January 2027, 4\/5 delivered/);

    expect(screen.getAllByText(/^04:0\d$/)).toHaveLength(4);
    expect(screen.getAllByText('Not delivered')).toHaveLength(1);
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('10. Permission denied', async () => {
    const app = await renderApp({customers: buildRoute(2)});

    await app.locationSource.emitFailure('denied');

    expect(screen.getByRole('alert')).toHaveTextContent(/Allow location/);
    expect(screen.queryByLabelText('Your position')).toBeNull();
    expect(getMarkerLabels()).toHaveLength(2);
  });

  test('11. Offline geocode', async () => {
    const app = await renderApp({geocoderBehavior: 'refused'});
    await app.networkMonitor.setOnline(false);
    await app.locationSource.emitFix();

    await app.routeMap.longPress(ORIGIN);
    await pressButton('Every day');
    await pressButton('Save');

    expect((await app.repository.loadCollections()).customers).toMatchObject([
      {address: '41.50000, -93.90000'},
    ]);
    expect(screen.getByText('Map offline')).toBeVisible();
  });

  test('12. Traffic toggle', async () => {
    const app = await renderApp();

    await press('switch', 'Traffic');
    expect(screen.getByLabelText('Traffic overlay')).toBeVisible();
    await app.restart();

    expect(screen.getByLabelText('Traffic overlay')).toBeVisible();
  });
});
