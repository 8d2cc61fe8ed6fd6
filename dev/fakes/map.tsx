import {useState, type FC, type MouseEvent} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import type {MapService, MapViewProps} from '../../src/services/map';
import {colors, getFontFamily} from '../../src/theme';
import type {FakeDevice} from './fakeDevice';
import {createProjection, type Size} from './mapProjection';

const PIN_SIZE = 30;

const Streets: FC<{onClick: (event: MouseEvent) => void}> = ({onClick}) => (
  <svg
    width="100%"
    height="100%"
    viewBox="0 0 400 800"
    preserveAspectRatio="xMidYMid slice"
    onClick={onClick}>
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
  markers,
  initialPositions = markers,
  initialCenter,
  onMarkerPress,
  onMapPress,
}) => {
  const [size, setSize] = useState<Size | null>(null);
  const [fittedPositions] = useState(
    markers.length === 0 && initialCenter ? [initialCenter] : initialPositions,
  );
  const projection = size && createProjection(fittedPositions, size);

  const reportMapPress = (event: MouseEvent) => {
    const {left, top} = event.currentTarget.getBoundingClientRect();
    if (projection) {
      onMapPress?.(
        projection.toCoordinates({
          x: event.clientX - left,
          y: event.clientY - top,
        }),
      );
    }
  };

  return (
    <View
      testID="map"
      style={[StyleSheet.absoluteFill, styles.map]}
      onLayout={event => setSize(event.nativeEvent.layout)}>
      <Streets onClick={reportMapPress} />
      {projection &&
        markers.map(marker => {
          const {x, y} = projection.toPoint(marker);
          const pinStyle = {
            left: x - PIN_SIZE / 2,
            top: y - PIN_SIZE / 2,
            backgroundColor: marker.backgroundColor,
            zIndex: marker.isRaised ? 1 : 0,
          };
          const labelStyle = {
            color: marker.labelColor,
            fontFamily: getFontFamily(marker.label, 'semiBold'),
          };
          return (
            <Pressable
              key={marker.id}
              role="button"
              aria-label={marker.title}
              onPress={() => onMarkerPress?.(marker.id)}
              style={[styles.pin, pinStyle]}>
              <Text style={[styles.label, labelStyle]}>{marker.label}</Text>
            </Pressable>
          );
        })}
    </View>
  );
};

/** Draws the pins at their coordinates, over streets that are only decoration. */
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
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.surface,
    borderRadius: PIN_SIZE / 2,
    borderWidth: 2,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.35)',
  },
  label: {fontSize: 12},
});
