import Users from 'lucide-react-native/icons/users';
import type {FC} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {colors, getFontFamily, sizes, spacing, typography} from '../theme';
import type {MapMarker} from './map';

const HEAD_SIZE = 34;
const TIP_SIZE = 10;

/** The drawing of a marker in every `MapService`. Its tip is at the bottom centre. */
export const MapPinShape: FC<MapMarker> = ({
  label,
  backgroundColor,
  labelColor,
  hasGroupIcon,
}) => {
  const fillStyle = {backgroundColor};
  const labelStyle = {
    color: labelColor,
    fontFamily: getFontFamily(label, 'semiBold'),
  };
  return (
    // A native marker takes its bitmap size from this view, which must not be flattened.
    <View collapsable={false} style={styles.pin}>
      <View style={[styles.head, fillStyle]}>
        {hasGroupIcon && <Users color={labelColor} size={sizes.iconSmall} />}
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.label, labelStyle]}>
          {label}
        </Text>
      </View>
      <View style={[styles.tip, fillStyle]} />
    </View>
  );
};

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    height: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingBottom: TIP_SIZE / 2,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderColor: colors.surface,
    borderRadius: HEAD_SIZE / 2,
    borderWidth: 2,
    height: HEAD_SIZE,
    minWidth: HEAD_SIZE,
    paddingHorizontal: 6,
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
