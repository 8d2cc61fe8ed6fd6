import {formatPaise} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Receipt} from '../../../features/receipts/selectReceipt';
import {radii, spacing} from '../../../theme';
import {Button, SummaryCard, Text, Touchable} from '../../ui';

type Props = {receipt: Receipt; onOpenReceipt: () => void; onUndo: () => void};

export const UndoBar: FC<Props> = ({receipt, onOpenReceipt, onUndo}) => {
  const {t} = useTranslation();
  return (
    <SummaryCard role="status" aria-live="polite" style={styles.bar}>
      <Touchable onPress={() => onOpenReceipt()} style={styles.summary}>
        <Text variant="label">{receipt.customerName}</Text>
        <Text variant="caption" tone="secondary">
          {t('route.quickCollected', {
            amount: formatPaise(receipt.entry.amount),
          })}
        </Text>
      </Touchable>
      <Button variant="link" label={t('route.undo')} onPress={onUndo} />
    </SummaryCard>
  );
};

const styles = StyleSheet.create({
  // Undo moves to its own row when the text needs the full width.
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: 0,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.sm,
    paddingVertical: 0,
    borderRadius: radii.card,
  },
  summary: {flexGrow: 1, flexShrink: 1, paddingVertical: 10},
});
