import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Text, type TextTone} from './Text';

type Props = {
  label: string;
  /** Formatted text, such as the result of `formatPaise`. */
  value: string;
  tone?: TextTone;
  isTotal?: boolean;
};

/** A label with a right-aligned value, on any card. A value that does not fit moves to the next line. */
export const SummaryLine: FC<Props> = ({label, value, tone, isTotal}) => (
  <View role="group" aria-label={label} style={styles.line}>
    <Text
      variant={isTotal ? 'label' : 'body'}
      tone={isTotal ? 'default' : 'secondary'}>
      {label}
    </Text>
    <Text
      variant={isTotal ? 'title' : 'label'}
      tone={tone}
      align="right"
      style={styles.value}>
      {value}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  value: {flexGrow: 1, flexShrink: 1},
});
