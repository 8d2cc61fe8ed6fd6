import type {TFunction} from 'i18next';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {translateReason} from '../../../locales/translateReason';
import {joinLabels} from '../../../utils/joinLabels';
import {
  CASH_MOVEMENT_STYLES,
  describeEntry,
  ENTRY_KIND_STYLES,
  EXPENSE_ICONS,
  type IconStyle,
  PAYMENT_METHOD_STYLES,
  VOIDED_STYLE,
} from '../../common/recordStyles';
import {AmountText, ListRow, Text} from '../../ui';

type DayBookRecord = Schemas['DayBookRecord'];

type Description = IconStyle & {title: string; detail?: string | null};

/** A record that failed to sync has only its type, its amount and its method or direction. */
function describeRecord(t: TFunction, record: DayBookRecord): Description {
  const {type, entryKind, method, category, kind, reason} = record;
  if (type === 'entry') {
    return {
      ...(method ? PAYMENT_METHOD_STYLES[method] : ENTRY_KIND_STYLES.skip),
      title: record.customerName ?? t('reports.dayBook.collection'),
      detail:
        entryKind && entryKind !== 'full'
          ? describeEntry(t, {...record, kind: entryKind})
          : method && t(`domain.method.${method}`),
    };
  }
  if (type === 'expense') {
    return {
      icon: EXPENSE_ICONS[category ?? 'other'],
      tone: 'brand',
      title: t('reports.dayBook.expense'),
      detail: category && t(`domain.expenseCategory.${category}`),
    };
  }
  return {
    ...CASH_MOVEMENT_STYLES[kind ?? 'cash_out'],
    title: t(`domain.cashMovementKind.${kind ?? 'cash_out'}`),
    detail: reason && t(`domain.cashMovementReason.${reason}`),
  };
}

export const DayBookRow = memo<{record: DayBookRecord}>(({record}) => {
  const {t} = useTranslation();
  const {formatTime} = useDateFormat();
  const navigation = useAppNavigation();
  const {amount, isVoided, loanAccountId, recordedAt} = record;
  const {title, detail, ...iconStyle} = describeRecord(t, record);
  const isOutflow = record.type === 'expense' || record.kind === 'cash_out';
  const warning = joinLabels(
    isVoided && t('domain.voided'),
    translateReason(t, record.voidReason),
    record.isFailed && t('domain.syncState.failed'),
  );

  return (
    <ListRow
      {...(isVoided ? VOIDED_STYLE : iconStyle)}
      title={title}
      subtitle={joinLabels(
        detail,
        record.note,
        recordedAt && formatTime(recordedAt),
      )}
      trailing={
        amount > 0 && (
          <AmountText
            paise={isOutflow ? -amount : amount}
            isStruckThrough={isVoided}
          />
        )
      }
      hasChevron={false}
      onPress={
        loanAccountId
          ? () => navigation.navigate('LoanAccount', {loanAccountId})
          : undefined
      }>
      {warning !== '' && (
        <Text variant="caption" tone="error">
          {warning}
        </Text>
      )}
    </ListRow>
  );
});
