import {formatPaise, type Language} from '@dinavaravu/domain';
import type {i18n as I18n, TFunction} from 'i18next';
import {formatDateTime} from '../../utils/formatDate';
import type {Receipt} from './selectReceipt';

type ReceiptField = {label: string; value: string};

const omitEmptyFields = (
  fields: {label: string; value?: string | null}[],
): ReceiptField[] =>
  fields.flatMap(({label, value}) => (value ? {label, value} : []));

/** The fields that the screen and the shared text have in common. */
export function listReceiptDetails(
  {entry, accountNumber, agentName}: Receipt,
  t: TFunction,
  language: Language,
): ReceiptField[] {
  return omitEmptyFields([
    {label: t('receipt.number'), value: entry.receiptNo},
    {
      label: t('receipt.date'),
      value: formatDateTime(entry.recordedAt, language),
    },
    {label: t('receipt.accountNumber'), value: accountNumber},
    {
      label: t('receipt.method'),
      value: entry.method && t(`domain.method.${entry.method}`),
    },
    {label: t('receipt.upiReference'), value: entry.upiRef},
    {label: t('receipt.agent'), value: agentName},
  ]);
}

function formatReceipt(
  receipt: Receipt,
  t: TFunction,
  language: Language,
): string {
  const fields = omitEmptyFields([
    {label: t('receipt.customer'), value: receipt.customerName},
    {label: t('receipt.amount'), value: formatPaise(receipt.entry.amount)},
    {label: t('receipt.newBalance'), value: formatPaise(receipt.newBalance)},
    ...listReceiptDetails(receipt, t, language),
  ]);
  return [
    receipt.businessName,
    ...fields.map(({label, value}) => `${label}: ${value}`),
    ...(receipt.newBalance === 0 ? [t('domain.loanClosed')] : []),
    t('receipt.thanks'),
  ].join('\n');
}

/** `isBilingual` appends the Tamil text to an English receipt. */
export function buildReceiptText(
  receipt: Receipt,
  i18n: I18n,
  {language, isBilingual}: {language: Language; isBilingual: boolean},
): string {
  const languages: Language[] =
    language === 'en' && isBilingual ? ['en', 'ta'] : [language];
  return languages
    .map(code => formatReceipt(receipt, i18n.getFixedT(code), code))
    .join('\n\n');
}

/** Returns a label such as `₹500.00 · Meena Stores`. */
export const describeReceipt = ({entry, customerName}: Receipt): string =>
  `${formatPaise(entry.amount)} · ${customerName ?? entry.receiptNo}`;
