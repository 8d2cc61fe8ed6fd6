import {formatPaise} from '@dinavaravu/domain';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Text, type TextProps} from './Text';

type Props = Omit<TextProps, 'children' | 'numberOfLines'> & {
  paise: number;
  /** Marks a voided amount. */
  isStruckThrough?: boolean;
  /** Prefixes a positive amount with `+`. */
  hasPlusSign?: boolean;
};

export const AmountText: FC<Props> = ({
  paise,
  isStruckThrough,
  hasPlusSign,
  variant = 'label',
  style,
  ...textProps
}) => (
  <Text
    {...textProps}
    variant={variant}
    style={[styles.amount, isStruckThrough && styles.struckThrough, style]}>
    {`${hasPlusSign && paise > 0 ? '+' : ''}${formatPaise(paise)}`}
  </Text>
);

const styles = StyleSheet.create({
  amount: {flexShrink: 0},
  struckThrough: {textDecorationLine: 'line-through'},
});
