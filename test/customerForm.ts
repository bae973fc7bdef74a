import {buildCoordinate, buildCustomer} from './builders';
import {enterText, openCustomer, pressButton} from './interactions';
import {renderApp} from './renderApp';

export const HOUSE = buildCoordinate({north: -30});

/** Launches the app at `ORIGIN` and long-presses `HOUSE`. */
export async function renderLongPressForm(options = {}) {
  const app = await renderApp({customers: [buildCustomer()], ...options});
  await app.locationSource.emitFix();
  await app.routeMap.longPress(HOUSE);
  return app;
}

/** Opens the form without a pin, then enters `address` and every day. */
export async function renderAddressForm(address: string, options = {}) {
  const app = await renderApp(options);
  await app.locationSource.emitFix();
  await pressButton('Add by address');
  await enterText('Address', address);
  await pressButton('Every day');
  return app;
}

/** Opens the form for the first of `customers`. */
export async function renderEditForm(customers = [buildCustomer()]) {
  const app = await renderApp({customers});
  await openCustomer(customers[0].address);
  await pressButton('Edit');
  return app;
}

export async function loadCustomers(app) {
  return (await app.repository.loadCollections()).customers;
}

export async function loadLastCustomer(app) {
  return (await loadCustomers(app)).at(-1);
}
