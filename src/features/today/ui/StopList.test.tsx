import {act, fireEvent, screen} from '@testing-library/react-native';
import {FlatList, ScrollView} from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import {buildCoordinate, buildDayLog, buildRoute, TODAY} from '@test/builders';
import {
  advanceTime,
  getHouseNumbers,
  openTab,
  press,
  pressButton,
} from '@test/interactions';
import {renderApp} from '@test/renderApp';

async function openToday(options) {
  const app = await renderApp(options);
  await openTab('Today');
  return app;
}

async function openMidRoute(stopCount, deliveredCount) {
  const customers = buildRoute(stopCount);
  const results = Array(deliveredCount).fill('04:00');
  await openToday({
    customers,
    dayLogs: [buildDayLog(TODAY, customers, results)],
  });
}

const getList = () => screen.UNSAFE_getByType(ReorderableList);
const getRows = () => screen.getAllByRole('button', {name: /, stop \d/});

function emitListEvent(name, ...values) {
  return act(async () => getList().props[name](...values));
}

function performRowAction(houseNumber, actionName) {
  const row = screen.getByRole('button', {
    name: new RegExp(`^${houseNumber} Maple Avenue, stop`),
  });
  return act(async () =>
    fireEvent(row, 'accessibilityAction', {nativeEvent: {actionName}}),
  );
}

describe('reordering', () => {
  test.each([
    ['moveUp', 2, [2, 1, 3]],
    ['moveDown', 2, [1, 3, 2]],
    ['moveUp', 1, [1, 2, 3]],
    ['moveDown', 3, [1, 2, 3]],
  ])('%s on stop %i gives %j', async (actionName, houseNumber, expected) => {
    await openToday({customers: buildRoute(3)});

    await performRowAction(houseNumber, actionName);

    expect(getHouseNumbers()).toEqual(expected);
  });

  test('Move down passes the stop of a deleted customer', async () => {
    const customers = buildRoute(3);
    await openToday({
      customers: [customers[0], customers[2]],
      dayLogs: [buildDayLog(TODAY, customers, ['pending', '04:00'])],
    });

    await performRowAction(1, 'moveDown');

    expect(getHouseNumbers()).toEqual([3, 2, 1]);
  });

  test('a dropped row keeps its position after a restart', async () => {
    const app = await openToday({customers: buildRoute(3)});

    await emitListEvent('onReorder', {from: 2, to: 0});
    await app.restart();
    await openTab('Today');

    expect(getHouseNumbers()).toEqual([3, 1, 2]);
  });

  test('customers of other days keep their relative order', async () => {
    await openToday({
      customers: buildRoute(5, index => ({days: [1 + (index % 2)]})),
    });

    await emitListEvent('onReorder', {from: 0, to: 1});
    await openTab('Customers');

    expect(getHouseNumbers()).toEqual([2, 3, 1, 4, 5]);
  });

  test('the render window covers the origin of a long drag', async () => {
    await openToday({customers: buildRoute(3)});
    const {getItemLayout} = getList().props;
    const viewportHeight = 400;

    await emitListEvent('onDragStart', {index: 0});
    await emitListEvent('onIndexChange', {index: 60});
    await advanceTime(0);

    const overscan = ((getList().props.windowSize - 1) / 2) * viewportHeight;
    expect(overscan).toBeGreaterThan(getItemLayout(null, 60).offset);
  });
});

describe('scroll position', () => {
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

  beforeEach(() => scrollTo.mockClear());

  const layOutContent = (height = 5000) =>
    emitListEvent('onContentSizeChange', 390, height);

  /** Returns the 1-based number of the stop that each scroll put at the top. */
  function getScrollTargets() {
    const rowHeight = getList().props.getItemLayout(null, 0).length;
    return scrollTo.mock.calls.map(([{y}]) => y / rowHeight + 1);
  }

  test('opens at the stop before the next one', async () => {
    await openMidRoute(40, 25);

    await layOutContent();

    expect(getScrollTargets()).toEqual([25]);
  });

  test('a list too short to scroll shows its delivered stops', async () => {
    await openMidRoute(4, 3);

    expect(getHouseNumbers()).toEqual([1, 2, 3, 4]);
  });

  test('follows deliveries made on the map', async () => {
    await openMidRoute(8, 3);
    await layOutContent();

    await openTab('Map');
    await pressButton('Delivered');
    await openTab('Today');

    expect(getScrollTargets()).toEqual([3, 4]);
  });

  test('stays put after a tick and a visit to a customer', async () => {
    await openMidRoute(8, 3);
    await layOutContent();

    await press('checkbox', '4 Maple Avenue');
    await pressButton(/^7 Maple Avenue, stop/);
    await pressButton('Back');

    expect(getScrollTargets()).toEqual([3]);
  });

  test('stays put when the content height changes', async () => {
    await openMidRoute(8, 3);
    await layOutContent();
    await press('checkbox', '4 Maple Avenue');

    await layOutContent(6000);

    expect(getScrollTargets()).toEqual([3]);
  });
});

// An element receives a new props object exactly when it is rendered again.
describe('render cost', () => {
  async function countRowRenders(action) {
    const previousProps = getRows().map(row => row.props);
    await action();
    return getRows().filter((row, index) => row.props !== previousProps[index])
      .length;
  }

  test('a location fix renders no row', async () => {
    const app = await openToday({customers: buildRoute(6)});

    const renderCount = await countRowRenders(() =>
      app.locationSource.emitFix(buildCoordinate({north: 50})),
    );

    expect(renderCount).toBe(0);
  });

  test('a location fix does not render the list', async () => {
    const app = await openToday({customers: buildRoute(2)});
    const previousProps = screen.UNSAFE_getByType(FlatList).props;

    await app.locationSource.emitFix(buildCoordinate({north: 50}));

    expect(screen.UNSAFE_getByType(FlatList).props === previousProps).toBe(
      true,
    );
  });

  test('a tick renders its own row and the next', async () => {
    await openToday({customers: buildRoute(6)});

    const renderCount = await countRowRenders(() =>
      press('checkbox', '1 Maple Avenue'),
    );

    expect(renderCount).toBe(2);
  });
});
