import {formatPaise} from '@dinavaravu/domain';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {listReceiptDetails} from '../../../features/receipts/receiptText';
import type {Receipt} from '../../../features/receipts/selectReceipt';
import {useLanguage} from '../../../hooks/useLanguage';
import {spacing} from '../../../theme';
import {VOIDED_STYLE} from '../../common/recordStyles';
import {
  AmountText,
  Badge,
  Card,
  Column,
  Divider,
  IconTile,
  SummaryLine,
  Text,
} from '../../ui';
import {SavedMark} from './SavedMark';

type Props = {receipt: Receipt; isNew: boolean};

export const ReceiptCard: FC<Props> = ({receipt, isNew}) => {
  const {t} = useTranslation();
  const language = useLanguage();
  const {entry, customerName, newBalance} = receipt;
  const isVoided = Boolean(entry.voidedAt);

  return (
    <Card style={styles.card}>
      <Column align="center" gap="xs">
        {isVoided ? (
          <IconTile {...VOIDED_STYLE} size="large" />
        ) : (
          <SavedMark isAnimated={isNew} />
        )}
        <AmountText
          variant="display"
          tone={isVoided ? 'secondary' : 'default'}
          paise={entry.amount}
          isStruckThrough={isVoided}
        />
        {customerName ? (
          <Text tone="secondary" align="center">
            {isVoided
              ? customerName
              : t('receipt.receivedFrom', {name: customerName})}
          </Text>
        ) : null}
        {isVoided && <Badge tone="danger" label={t('domain.voided')} />}
        {!isVoided && newBalance === 0 && (
          <Badge
            tone="success"
            icon={PartyPopper}
            label={t('domain.loanClosed')}
          />
        )}
      </Column>
      {!isVoided && (
        <>
          <Divider isDashed />
          <SummaryLine
            isTotal
            label={t('receipt.newBalance')}
            value={formatPaise(newBalance)}
          />
        </>
      )}
      <Divider isDashed />
      <Text variant="heading" align="center">
        {receipt.businessName}
      </Text>
      {listReceiptDetails(receipt, t, language).map(field => (
        <SummaryLine key={field.label} {...field} />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({card: {gap: 10, padding: spacing.lg}});
