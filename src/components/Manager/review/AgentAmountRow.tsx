import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes} from '../../../theme';
import {AmountText, Avatar, Column, ListRow, Text} from '../../ui';

type Props = {
  name: string;
  subtitle: string;
  amount: number;
  amountCaption: string;
};

/** The first row of a card about one agent's day. */
export const AgentAmountRow: FC<Props> = ({
  name,
  subtitle,
  amount,
  amountCaption,
}) => (
  <View style={styles.heading}>
    <ListRow
      leading={<Avatar name={name} size={sizes.tile} />}
      title={name}
      subtitle={subtitle}
      trailing={
        <Column align="flex-end">
          <AmountText variant="heading" paise={amount} />
          <Text variant="caption" tone="secondary">
            {amountCaption}
          </Text>
        </Column>
      }
    />
  </View>
);

// Cancels the row's own padding, which the card already provides.
const styles = StyleSheet.create({heading: {marginVertical: -10}});
