import {once} from 'node:events';
import {createServer} from 'node:http';
import {URLSearchParams as NativeURLSearchParams} from 'react-native/Libraries/Blob/URLSearchParams';
import {GEOCODER_TIMEOUT_MS} from '../../geocoder';
import {createHttpGeocoder} from './httpGeocoder';

const HOUSE = {
  lat: '40.7201',
  lon: '-73.7402',
  display_name: '128, Maple Avenue, Springfield, United States',
  address: {house_number: '128', road: 'Maple Avenue', town: 'Springfield'},
};

let server;
let baseUrl;
let geocoder;
let lastRequest;

function setReply(body, status = 200) {
  server.on('request', (request, response) => {
    lastRequest = {
      url: new URL(request.url, baseUrl),
      headers: request.headers,
    };
    response.writeHead(status, {'Content-Type': 'application/json'});
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
}

beforeAll(() => {
  globalThis.URLSearchParams = NativeURLSearchParams;
});

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  baseUrl = `http://127.0.0.1:${server.address().port}`;
  geocoder = createHttpGeocoder(baseUrl);
});

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  server.close().closeAllConnections();
  await once(server, 'close');
});

describe('reverse', () => {
  test('requests the building at the coordinate', async () => {
    setReply(HOUSE);

    await geocoder.reverse(40.72, 0.0000001);

    expect(lastRequest.url.pathname + lastRequest.url.search).toBe(
      '/reverse?format=jsonv2&lat=40.720000&lon=0.000000&zoom=18&addressdetails=1',
    );
  });

  test.each([
    ['the house number and street', HOUSE.address, '128 Maple Avenue'],
    ['the street without a house number', {road: 'Elm Road'}, 'Elm Road'],
    ['a pedestrian street', {house_number: '2', pedestrian: 'Mall'}, '2 Mall'],
    ['the full name without a street', {town: 'Rye'}, HOUSE.display_name],
    ['at most 200 characters', {road: 'x'.repeat(300)}, 'x'.repeat(200)],
  ])('returns %s', async (_name, address, expected) => {
    setReply({...HOUSE, address});

    expect(await geocoder.reverse(1, 2)).toBe(expected);
  });

  test.each([[{}], [[]], [null], [{address: {road: 5}}]])(
    'rejects the reply %j',
    async reply => {
      setReply(reply);

      await expect(geocoder.reverse(1, 2)).rejects.toThrow('no address');
    },
  );
});

describe('forward', () => {
  test('converts the coordinates from strings', async () => {
    setReply([HOUSE]);

    expect(await geocoder.forward('Maple')).toEqual({
      lat: 40.7201,
      lng: -73.7402,
    });
  });

  test('returns null for an empty array', async () => {
    setReply([]);

    expect(await geocoder.forward('Maple')).toBeNull();
  });

  test('sends the address as the value of one parameter', async () => {
    const address = 'Flat #2/3 & 4+5, Åsa St?limit=9 100%';
    setReply([]);

    await geocoder.forward(address);

    expect([...lastRequest.url.searchParams]).toEqual([
      ['format', 'jsonv2'],
      ['q', address],
      ['limit', '1'],
    ]);
  });

  test.each([undefined, null, '', 'north', '91'])(
    'rejects the latitude %j',
    async lat => {
      setReply([{...HOUSE, lat}]);

      await expect(geocoder.forward('Maple')).rejects.toThrow('invalid "lat"');
    },
  );
});

test.each([
  ['/', '/search'],
  ['/nominatim', '/nominatim/search'],
  ['/nominatim/', '/nominatim/search'],
])('maps a base URL ending in %s to %s', async (suffix, expectedPath) => {
  setReply([]);

  await createHttpGeocoder(baseUrl + suffix).forward('Maple');

  expect(lastRequest.url.pathname).toBe(expectedPath);
});

test('identifies the app', async () => {
  setReply([]);

  await geocoder.forward('Maple');

  expect(lastRequest.headers['user-agent']).toBe('Porchlight');
});

describe.each([
  ['reverse', () => geocoder.reverse(1, 2)],
  ['forward', () => geocoder.forward('Maple')],
])('%s rejects', (_name, lookUpAddress) => {
  test('an error object with status 200', async () => {
    setReply({error: 'Unable to geocode'});

    await expect(lookUpAddress()).rejects.toThrow('reply');
  });

  test.each([429, 500, 503])('status %d', async status => {
    setReply([HOUSE], status);

    await expect(lookUpAddress()).rejects.toThrow(`status ${status}`);
  });

  test('invalid JSON', async () => {
    setReply('<html>');

    await expect(lookUpAddress()).rejects.toMatchObject({name: 'SyntaxError'});
  });

  test('a dropped connection', async () => {
    server.on('request', request => request.destroy());

    await expect(lookUpAddress()).rejects.toMatchObject({name: 'TypeError'});
  });

  test('missing headers after the timeout', async () => {
    jest.useFakeTimers();
    const lookup = lookUpAddress();
    await once(server, 'request');

    jest.advanceTimersByTime(GEOCODER_TIMEOUT_MS);

    await expect(lookup).rejects.toMatchObject({name: 'AbortError'});
  });

  test('a stalled body after the timeout', async () => {
    jest.useFakeTimers();
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    server.on('request', (_request, response) => response.write('[{"lat":'));
    const lookup = lookUpAddress();
    await fetchSpy.mock.results[0].value;

    jest.advanceTimersByTime(GEOCODER_TIMEOUT_MS);

    await expect(lookup).rejects.toMatchObject({name: 'AbortError'});
  });
});
