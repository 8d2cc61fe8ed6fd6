import type {FC, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {SurfaceContext} from './SurfaceContext';
import {Touchable} from './Touchable';

type Props = {
  children: ReactNode;
  /** Draws an orange outline around the item that needs action next. */
  isHighlighted?: boolean;
  onPress?: () => void;
  /** Defaults to the text inside the card. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export const Card: FC<Props> = ({
  children,
  isHighlighted,
  onPress,
  accessibilityLabel,
  style,
}) => {
  const cardStyle = [styles.card, isHighlighted && styles.highlighted, style];
  return (
    <SurfaceContext value="card">
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          style={cardStyle}>
          {children}
        </Touchable>
      ) : (
        <View aria-label={accessibilityLabel} style={cardStyle}>
          {children}
        </View>
      )}
    </SurfaceContext>
  );
};

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 2,
    gap: spacing.sm,
    padding: spacing.md,
  },
  highlighted: {borderColor: colors.brand},
});
