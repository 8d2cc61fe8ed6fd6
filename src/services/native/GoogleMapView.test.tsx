import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {GoogleMapView} from './GoogleMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
}));
jest.useFakeTimers();

const marker = {
  id: 'customer-1',
  lat: 9.92,
  lng: 78.12,
  title: 'Mani',
  label: '1',
  backgroundColor: 'orange',
  labelColor: 'black',
};
const coordinate = {latitude: 10, longitude: 78};
const region = {...coordinate, latitudeDelta: 1, longitudeDelta: 1};

const isPinTrackingChanges = () =>
  screen.getByLabelText('Mani').props.tracksViewChanges;

test('a pin stops tracking view changes once it is drawn', () => {
  render(<GoogleMapView markers={[marker]} />);
  act(() => jest.runOnlyPendingTimers());
  expect(isPinTrackingChanges()).toBe(false);
});

test('a pin is drawn again when its color changes', () => {
  render(<GoogleMapView markers={[marker]} />);
  act(() => jest.runOnlyPendingTimers());
  screen.rerender(
    <GoogleMapView markers={[{...marker, backgroundColor: 'green'}]} />,
  );
  expect(isPinTrackingChanges()).toBe(true);
});

test('reports the id of a pressed marker', () => {
  const onMarkerPress = jest.fn();
  render(<GoogleMapView markers={[marker]} onMarkerPress={onMarkerPress} />);
  const {identifier} = screen.getByLabelText('Mani').props;
  fireEvent(screen.root, 'markerPress', {nativeEvent: {id: identifier}});
  expect(onMarkerPress).toHaveBeenCalledWith('customer-1');
});

test('reports the coordinates of a map press', () => {
  const onMapPress = jest.fn();
  render(<GoogleMapView markers={[]} onMapPress={onMapPress} />);
  fireEvent.press(screen.root, {nativeEvent: {coordinate}});
  expect(onMapPress).toHaveBeenCalledWith({lat: 10, lng: 78});
});

test('does not report a marker press as a map press', () => {
  const onMapPress = jest.fn();
  render(<GoogleMapView markers={[marker]} onMapPress={onMapPress} />);
  fireEvent.press(screen.root, {
    nativeEvent: {coordinate, action: 'marker-press'},
  });
  expect(onMapPress).not.toHaveBeenCalled();
});

test('reports the region when the map stops moving', () => {
  const onRegionChange = jest.fn();
  render(<GoogleMapView markers={[]} onRegionChange={onRegionChange} />);
  fireEvent(screen.root, 'regionChangeComplete', region, {isGesture: true});
  expect(onRegionChange).toHaveBeenCalledWith(region);
});

test('passes animateToRegion to the native map', () => {
  const nativeMap = {animateToRegion: jest.fn()};
  const ref = createRef();
  render(<GoogleMapView ref={ref} markers={[]} />, {
    createNodeMock: () => nativeMap,
  });
  ref.current.animateToRegion(region);
  expect(nativeMap.animateToRegion).toHaveBeenCalledWith(region);
});
