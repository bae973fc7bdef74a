import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {Marker} from 'react-native-maps';
import {MapMarker} from './MapMarker';

jest.mock('react-native-maps', () => ({
  Marker: jest.fn(({children}) => children),
}));

function renderMarker(onPress = jest.fn()) {
  render(
    <MapMarker
      coordinate={{lat: 1, lng: 2}}
      label="Stop 7"
      size={44}
      zIndex={1}
      onPress={onPress}>
      <Text>7</Text>
    </MapMarker>,
  );
  return Marker.mock.lastCall[0];
}

test('centers the marker on its coordinate', () => {
  expect(renderMarker()).toMatchObject({
    coordinate: {latitude: 1, longitude: 2},
    anchor: {x: 0.5, y: 0.5},
  });
});

test('wraps its children in a fixed-size native view', () => {
  renderMarker();

  const box = screen.getByRole('button', {name: 'Stop 7'});
  expect(box).toHaveStyle({width: 44, height: 44});
  expect(box).toHaveProp('collapsable', false);
});

test('reports a press without the native event', () => {
  const onPress = jest.fn();

  renderMarker(onPress).onPress({nativeEvent: {}});

  expect(onPress.mock.calls).toEqual([[]]);
});
