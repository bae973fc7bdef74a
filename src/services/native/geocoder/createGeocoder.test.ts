import {createGeocoder} from './createGeocoder';

beforeEach(() => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json([]));
});
afterEach(() => jest.restoreAllMocks());

test.each([
  undefined,
  '',
  'lookup.test',
  'http://lookup.test',
  'https://',
  'https://lookup.test?key=1',
])('rejects both calls without a request for the URL %j', async baseUrl => {
  const geocoder = createGeocoder(baseUrl);

  await expect(geocoder.reverse(1, 2)).rejects.toThrow('GEOCODER_URL');
  await expect(geocoder.forward('Maple')).rejects.toThrow('GEOCODER_URL');
  expect(fetch).not.toHaveBeenCalled();
});

test('sends requests to an HTTPS URL', async () => {
  await createGeocoder('https://lookup.test:8443/geo/').forward('Maple');

  expect(fetch.mock.lastCall[0]).toMatch(
    'https://lookup.test:8443/geo/search?',
  );
});
