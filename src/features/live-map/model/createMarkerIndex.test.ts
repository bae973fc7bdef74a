import {ORIGIN} from '@test/builders';
import {buildGrid, MAP_SIZE} from '@test/mapInteractions';
import {createMarkerIndex, MAX_MARKER_COUNT} from './createMarkerIndex';

function selectMarkers(customers, zoom) {
  return createMarkerIndex(customers).selectMarkers(
    {center: ORIGIN, zoom, heading: 0},
    MAP_SIZE,
  );
}

test('199 stops in view are not clustered', () => {
  expect(selectMarkers(buildGrid(199, 20), 14).customerIds).toHaveLength(199);
});

test('200 stops in view are clustered without losing one', () => {
  const {customerIds, clusters} = selectMarkers(buildGrid(200, 20), 14);

  expect(clusters).not.toEqual([]);
  expect(
    clusters.reduce((sum, {stopCount}) => sum + stopCount, customerIds.length),
  ).toBe(200);
});

test('the limit holds on a rotated tablet-sized map', () => {
  const {customerIds, clusters} = createMarkerIndex(
    buildGrid(3000, 100),
  ).selectMarkers(
    {center: ORIGIN, zoom: 16, heading: 45},
    {width: 1024, height: 1366},
  );

  expect(customerIds.length + clusters.length).toBeLessThan(MAX_MARKER_COUNT);
});
