import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row} from './Row';
import {Text, type TextTone} from './Text';

export type FigureProps = {
  label: string;
  /** Formatted text, such as the result of `formatPaise`. */
  value: string;
  variant?: 'display' | 'title' | 'heading';
  tone?: TextTone;
  align?: 'left' | 'right';
  /** A badge beside the label. */
  trailing?: ReactNode;
};

/** A value under its caption. */
export const Figure: FC<FigureProps> = ({
  label,
  value,
  variant = 'heading',
  tone,
  align,
  trailing,
}) => (
  <View role="group" aria-label={label} style={styles.figure}>
    <Row justify={align === 'right' ? 'flex-end' : 'space-between'}>
      <Text
        variant="caption"
        tone="secondary"
        align={align}
        style={styles.label}>
        {label}
      </Text>
      {trailing}
    </Row>
    <Text variant={variant} tone={tone} align={align}>
      {value}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  figure: {maxWidth: '100%'},
  label: {flexShrink: 1},
});
