import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share2 from 'lucide-react-native/icons/share-2';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Receipt} from '../../../features/receipts/selectReceipt';
import {
  type ReceiptChannel,
  useSendReceipt,
} from '../../../features/receipts/useSendReceipt';
import {Button, Chip, showToast} from '../../ui';

type Props = {receipt: Receipt; channel: ReceiptChannel; isPrimary?: boolean};

export const SendReceiptButton: FC<Props> = ({receipt, channel, isPrimary}) => {
  const {t} = useTranslation();
  const sendReceipt = useSendReceipt(receipt);
  const handlePress = (): Promise<void> =>
    sendReceipt(channel).catch(() =>
      showToast(t(`receipt.shareFailed.${channel}`), 'danger'),
    );

  switch (channel) {
    case 'text':
      return (
        <Button
          variant={isPrimary ? 'primary' : 'outline'}
          icon={Share2}
          label={t('receipt.share')}
          onPress={handlePress}
        />
      );
    case 'whatsApp':
      return (
        <Chip
          icon={MessageCircle}
          label={t('receipt.whatsApp')}
          accessibilityLabel={t('receipt.sendByWhatsApp')}
          onPress={handlePress}
        />
      );
    case 'sms':
      return (
        <Chip
          icon={MessageSquareText}
          label={t('receipt.sms')}
          accessibilityLabel={t('receipt.sendBySms')}
          onPress={handlePress}
        />
      );
  }
};
