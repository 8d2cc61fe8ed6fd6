import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {FC, ReactNode} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {sizes, spacing, type Tone} from '../../theme';
import {Column} from './Column';
import {estimateLongestWordWidth} from './estimateLongestWordWidth';
import {IconTile} from './IconTile';
import {useSurfaceColors} from './SurfaceContext';
import {Text, type TextTone} from './Text';
import {Touchable} from './Touchable';

const MIN_TITLE_WIDTH = 112 * PixelRatio.getFontScale();

type Props = {
  title: string;
  titleTone?: TextTone;
  subtitle?: string | null;
  icon?: LucideIcon;
  /** The tone of the icon's tile. */
  tone?: Tone;
  /** Replaces the icon, for example with an `Avatar`. */
  leading?: ReactNode;
  /** An amount or a badge. It moves under the title when both do not fit. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
  /** Defaults to the text inside the row. */
  accessibilityLabel?: string;
};

export const ListRow: FC<Props> = ({
  title,
  titleTone,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  children,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  accessibilityLabel,
}) => {
  const surface = useSurfaceColors();
  const flexBasis = Math.max(
    MIN_TITLE_WIDTH,
    estimateLongestWordWidth(title, 'label'),
  );
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column isFlexible gap="xs">
        <View style={styles.body}>
          <View style={[styles.titles, {flexBasis}]}>
            <Text variant="label" tone={titleTone}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" tone="secondary">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {trailing}
        </View>
        {children}
      </Column>
      {hasChevron && (
        <View style={styles.chevron}>
          <ChevronRight color={surface.text} size={sizes.icon} />
        </View>
      )}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View aria-label={accessibilityLabel} style={styles.row}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: 10,
  },
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  titles: {flexGrow: 1, flexShrink: 1},
  // The icon's box is blank at its sides, and the title can use that width.
  chevron: {marginLeft: -spacing.sm, marginRight: -spacing.xs},
});
