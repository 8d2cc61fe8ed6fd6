import {
  useImperativeHandle,
  useState,
  type FC,
  type MouseEvent,
  type SVGProps,
} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import type {MapSize} from '../../src/features/map/mapRegion';
import type {MapRegion, MapService, MapViewProps} from '../../src/services/map';
import {MapPinShape} from '../../src/services/MapPinShape';
import type {FakeDevice} from './fakeDevice';
import {createProjection, type Point, scaleRegion} from './mapProjection';

const WHEEL_DELTA_PER_ZOOM_LEVEL = 200;

function getEventPoint(event: MouseEvent): Point {
  const {left, top} = event.currentTarget.getBoundingClientRect();
  return {x: event.clientX - left, y: event.clientY - top};
}

const Streets: FC<SVGProps<SVGSVGElement>> = svgProps => (
  <svg
    width="100%"
    height="100%"
    viewBox="0 0 400 800"
    preserveAspectRatio="xMidYMid slice"
    {...svgProps}>
    <rect width="400" height="800" fill="#EDEBE6" />
    <g fill="none" stroke="#FFFFFF" transform="rotate(-12 200 400)">
      {Array.from({length: 22}, (_, index) => {
        const offset = index * 46 + (index % 3) * 9 - 100;
        return (
          <path
            key={index}
            d={`M-100 ${offset}h600M${offset} -100v1000`}
            strokeWidth={index % 4 === 0 ? 7 : 3}
            strokeDasharray={index % 2 ? `${120 + index * 9} 55` : undefined}
          />
        );
      })}
      <path d="M100 372h76v68h-76zM290 520h70v76h-70z" fill="#CFE8CF" />
    </g>
    <g fill="none">
      <path
        d="M-20 170C110 150 190 300 420 280"
        stroke="#B3D7F2"
        strokeWidth="30"
      />
      <path
        d="M250 -10C230 240 280 480 170 810M-10 520C120 500 280 470 410 410"
        stroke="#FBE3A6"
        strokeWidth="9"
      />
    </g>
  </svg>
);

const FakeMapView: FC<MapViewProps> = ({
  ref,
  markers,
  initialRegion,
  onRegionChange,
  onMarkerPress,
  onMapPress,
}) => {
  const [size, setSize] = useState<MapSize | null>(null);
  const [region, setRegion] = useState(initialRegion);
  const projection = size && createProjection(region, size);

  const showRegion = (nextRegion: MapRegion) => {
    setRegion(nextRegion);
    onRegionChange?.(nextRegion);
  };
  useImperativeHandle(ref, () => ({animateToRegion: showRegion}));

  return (
    <View
      testID="map"
      style={[StyleSheet.absoluteFill, styles.map]}
      onLayout={event => setSize(event.nativeEvent.layout)}>
      {projection && (
        <>
          <Streets
            onClick={event =>
              onMapPress?.(projection.toCoordinates(getEventPoint(event)))
            }
            onWheel={event =>
              showRegion(
                scaleRegion(
                  region,
                  projection.toCoordinates(getEventPoint(event)),
                  2 ** (event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL),
                ),
              )
            }
          />
          {markers.map(marker => {
            const {x, y} = projection.toPoint(marker);
            const pinStyle = {left: x, top: y, zIndex: marker.isRaised ? 1 : 0};
            return (
              <Pressable
                key={marker.id}
                role="button"
                aria-label={marker.title}
                onPress={() => onMarkerPress?.(marker.id)}
                style={[styles.pin, pinStyle]}>
                <MapPinShape {...marker} />
              </Pressable>
            );
          })}
        </>
      )}
    </View>
  );
};

/** Draws the pins at their coordinates, over streets that are only decoration. The mouse wheel zooms. */
export function createFakeMap(device: FakeDevice): MapService {
  const MapView: FC<MapViewProps> = props => {
    if (device.hasMapError) {
      throw new Error('The map did not render: hasMapError is true.');
    }
    return <FakeMapView {...props} />;
  };
  return {MapView};
}

const styles = StyleSheet.create({
  map: {overflow: 'hidden'},
  pin: {
    position: 'absolute',
    transform: [{translateX: '-50%'}, {translateY: '-100%'}],
  },
});
