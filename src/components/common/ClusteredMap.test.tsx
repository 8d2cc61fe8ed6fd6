import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {I18nextProvider} from 'react-i18next';
import {View} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {fitRegion} from '../../features/map/mapRegion';
import {ServicesContext} from '../../hooks/useServices';
import {createI18n} from '../../locales/i18n';
import {colors} from '../../theme';
import {ClusteredMap} from './ClusteredMap';

const DEGREES_PER_METER = 1 / 110_000;
const ORANGE = {backgroundColor: 'orange', labelColor: 'black'};
const i18n = createI18n('en');
const insets = {top: 0, right: 0, bottom: 0, left: 0};

const StubMapView = ({ref, ...props}) => {
  useImperativeHandle(ref, () => ({animateToRegion: props.onRegionChange}));
  return <View testID="map" {...props} />;
};

/** Returns markers numbered from 1, at these distances along one street. */
const createMarkers = (...offsetsMeters) =>
  offsetsMeters.map((offsetMeters, index) => ({
    id: `customer-${index + 1}`,
    lat: 9.92,
    lng: 78.12 + offsetMeters * DEGREES_PER_METER,
    title: `Shop ${index + 1}`,
    label: String(index + 1),
    backgroundColor: 'green',
    labelColor: 'white',
  }));

const getMap = () => screen.getByTestId('map');
const getPins = () => getMap().props.markers;
const getPinTitles = () => getPins().map(pin => pin.title);
const pressFirstPin = () => fireEvent(getMap(), 'markerPress', getPins()[0].id);
const panTo = position =>
  act(() => getMap().props.onRegionChange(fitRegion([position])));

function renderMap(props) {
  render(
    <ServicesContext value={{map: {MapView: StubMapView}}}>
      <SafeAreaInsetsContext value={insets}>
        <I18nextProvider i18n={i18n}>
          <ClusteredMap {...props} />
        </I18nextProvider>
      </SafeAreaInsetsContext>
    </ServicesContext>,
  );
  fireEvent(getMap(), 'layout', {
    nativeEvent: {layout: {width: 320, height: 240}},
  });
}

jest.useFakeTimers();

test('markers that are far apart keep their own pins', () => {
  renderMap({markers: createMarkers(0, 200)});

  expect(getPinTitles()).toEqual(['Shop 1', 'Shop 2']);
});

test('markers that would overlap share a pin with their count', () => {
  renderMap({markers: createMarkers(0, 5, 10)});

  expect(getPins()).toMatchObject([{label: '3', hasGroupIcon: true}]);
});

test('a cluster takes the color that its members share', () => {
  renderMap({markers: createMarkers(0, 5)});

  expect(getPins()).toMatchObject([{backgroundColor: 'green'}]);
});

test('a cluster of mixed colors is grey', () => {
  const [first, second] = createMarkers(0, 5);
  renderMap({markers: [first, {...second, ...ORANGE}]});

  expect(getPins()).toMatchObject([{backgroundColor: colors.textSecondary}]);
});

test('a cluster shows the label of its first highlighted member', () => {
  renderMap({
    markers: createMarkers(0, 5, 10, 15),
    highlights: [
      {markerId: 'customer-2', colors: ORANGE},
      {markerId: 'customer-1', colors: {backgroundColor: 'blue'}},
    ],
  });

  expect(getPins()).toMatchObject([{label: '2 +3', isRaised: true, ...ORANGE}]);
});

test('reports the id of a pressed marker', () => {
  const onMarkerPress = jest.fn();
  renderMap({markers: createMarkers(0), onMarkerPress});

  pressFirstPin();

  expect(onMarkerPress.mock.calls).toEqual([['customer-1']]);
});

test('pressing a cluster zooms in until it splits', () => {
  renderMap({markers: createMarkers(0, 20)});

  pressFirstPin();

  expect(getPinTitles()).toEqual(['Shop 1', 'Shop 2']);
});

test('markers at identical coordinates are chosen from a list', async () => {
  const onMarkerPress = jest.fn();
  renderMap({markers: createMarkers(0, 0), onMarkerPress});

  pressFirstPin();
  await userEvent.press(screen.getByRole('radio', {name: 'Shop 2'}));

  expect(onMarkerPress.mock.calls).toEqual([['customer-2']]);
});

test('markers at identical coordinates stay clustered at any zoom', () => {
  const markers = createMarkers(0, 0);
  renderMap({markers});

  fireEvent(getMap(), 'regionChange', {
    ...fitRegion(markers),
    latitudeDelta: DEGREES_PER_METER,
    longitudeDelta: DEGREES_PER_METER,
  });

  expect(getPinTitles()).toEqual(['2 people here']);
});

test('only the markers near the viewport get a pin', () => {
  const markers = createMarkers(0, 5000);
  renderMap({markers});

  panTo(markers[1]);

  expect(getPinTitles()).toEqual(['Shop 2']);
});

test('the recentre button returns to homeRegion', async () => {
  const markers = createMarkers(0, 5000);
  renderMap({markers, homeRegion: fitRegion([markers[0]])});
  panTo(markers[1]);

  await userEvent.press(screen.getByRole('button', {name: 'Recentre the map'}));

  expect(getPinTitles()).toEqual(['Shop 1']);
});

describe('with 3,000 markers in the viewport', () => {
  const markers = createMarkers(...Array(3000).keys());

  test('there are fewer than 10 pins', () => {
    renderMap({markers});

    expect(getPins().length).toBeLessThan(10);
  });

  test('the pins count every marker', () => {
    renderMap({markers});

    expect(getPins().reduce((sum, pin) => sum + Number(pin.label), 0)).toBe(
      3000,
    );
  });
});
