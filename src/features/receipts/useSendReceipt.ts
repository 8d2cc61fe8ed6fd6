import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../hooks/useLanguage';
import {useServices} from '../../hooks/useServices';
import {useAppSelector} from '../../store/hooks';
import {selectBusiness} from '../records/cacheSelectors';
import {buildReceiptText} from './receiptText';
import type {Receipt} from './selectReceipt';

export type ReceiptChannel = 'text' | 'whatsApp' | 'sms';

/** Returns a function that hands the receipt to another app, and rejects if that app does not open. */
export const useSendReceipt = (
  receipt: Receipt,
): ((channel: ReceiptChannel) => Promise<void>) => {
  const {i18n} = useTranslation();
  const {share} = useServices();
  const language = useLanguage();
  const isBilingual = useAppSelector(
    state => selectBusiness(state).hasBilingualReceipts,
  );

  return channel => {
    const text = buildReceiptText(receipt, i18n, {language, isBilingual});
    if (channel === 'text' || !receipt.customerPhone) {
      return share.shareText(text);
    }
    return channel === 'sms'
      ? share.composeSms(receipt.customerPhone, text)
      : share.composeWhatsApp(receipt.customerPhone, text);
  };
};
