import {memo, useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {Marker} from 'react-native-maps';
import {colors, getFontFamily, sizes, spacing, typography} from '../../theme';
import type {MapMarker} from '../map';

const HEAD_SIZE = 34;
const TIP_SIZE = 12;
const INITIAL_DRAW_DURATION_MS = 500;

export const MapPin = memo(
  ({
    id,
    lat,
    lng,
    title,
    label,
    backgroundColor,
    labelColor,
    isRaised,
  }: MapMarker): ReactElement => {
    // The map rasterizes a tracked marker on every frame, so tracking ends once the pin is drawn.
    const [isTrackingChanges, setIsTrackingChanges] = useState(true);
    useEffect(() => {
      const timerId = setTimeout(
        () => setIsTrackingChanges(false),
        INITIAL_DRAW_DURATION_MS,
      );
      return () => clearTimeout(timerId);
    }, []);

    const fillStyle = {backgroundColor};
    const labelStyle = {
      color: labelColor,
      fontFamily: getFontFamily(label, 'semiBold'),
    };

    return (
      <Marker
        identifier={id}
        coordinate={{latitude: lat, longitude: lng}}
        zIndex={isRaised ? 1 : 0}
        title={title}
        accessibilityLabel={title}
        tracksViewChanges={isTrackingChanges}>
        {/* The marker takes its bitmap size from this view, which must not be flattened. */}
        <View collapsable={false} style={styles.pin}>
          <View style={[styles.tip, fillStyle]} />
          <View style={[styles.head, fillStyle]}>
            <Text allowFontScaling={false} style={[styles.label, labelStyle]}>
              {label}
            </Text>
          </View>
        </View>
      </Marker>
    );
  },
);

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    height: HEAD_SIZE + TIP_SIZE / 2,
    width: sizes.touchTarget,
  },
  head: {
    alignItems: 'center',
    borderColor: colors.surface,
    borderRadius: HEAD_SIZE / 2,
    borderWidth: 2,
    height: HEAD_SIZE,
    justifyContent: 'center',
    minWidth: HEAD_SIZE,
    paddingHorizontal: spacing.xs,
  },
  tip: {
    bottom: TIP_SIZE / 4,
    height: TIP_SIZE,
    position: 'absolute',
    transform: [{rotate: '45deg'}],
    width: TIP_SIZE,
  },
  label: {
    fontSize: typography.caption.fontSize,
    includeFontPadding: false,
    lineHeight: typography.caption.lineHeight,
  },
});
