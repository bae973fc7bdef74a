import {screen} from '@testing-library/react-native';
import {
  buildCustomer,
  buildDayLog,
  buildRoute,
  buildVacation,
  TODAY,
  TOMORROW,
} from '@test/builders';
import {press, pressButton} from '@test/interactions';
import {renderApp} from '@test/renderApp';

describe('status cards', () => {
  test('explains how to add the first customer', async () => {
    await renderApp();

    expect(
      screen.getByText(
        'Long-press a house on the map to add your first customer.',
      ),
    ).toBeVisible();
  });

  test('says that nothing is scheduled today', async () => {
    await renderApp({customers: [buildCustomer({days: [2]})]});

    expect(screen.getByText('No deliveries scheduled today.')).toBeVisible();
  });

  test('counts the results of a complete route', async () => {
    const customers = buildRoute(3, () => ({targetTime: '05:00'}));
    await renderApp({
      customers,
      dayLogs: [buildDayLog(TODAY, customers, ['04:50', '05:05', 'skipped'])],
    });

    expect(screen.getByText('Route complete')).toBeVisible();
    expect(screen.getByText('2 delivered · 1 skipped · 1 late')).toBeVisible();
  });

  test('stays on the map after a double tap on the last stop', async () => {
    await renderApp({customers: buildRoute(1)});

    await pressButton('Delivered');
    await pressButton('Review today');

    expect(screen.getByText('Route complete')).toBeVisible();
  });
});

describe('another day’s card', () => {
  test('gives the next date and the counts of stops and papers', async () => {
    await renderApp({
      customers: [
        buildCustomer({copies: 2}),
        buildCustomer({paperType: 'Times'}),
        buildCustomer({days: [1]}),
      ],
    });

    await press('radio', 'Sun');

    expect(screen.getByText(/17 Jan/)).toBeVisible();
    expect(screen.getByText('2 stops · 3 papers')).toBeVisible();
    expect(screen.getByText('2 × Herald')).toBeVisible();
    expect(screen.getByText('1 × Times')).toBeVisible();
  });

  test('leaves out a customer who is on vacation on that date', async () => {
    const customers = buildRoute(2);
    await renderApp({
      customers,
      vacations: [buildVacation(customers[0], {startDate: TOMORROW})],
    });

    await press('radio', 'Tue');

    expect(screen.getByText('1 stop · 1 paper')).toBeVisible();
  });
});
