import {formatCount, formatPaise, WEEKDAYS} from '@dinavaravu/domain';
import type {TFunction} from 'i18next';
import type {Schemas} from '../../api/types';
import type {DateFormat} from '../../hooks/useDateFormat';
import {translateReason} from '../../locales/translateReason';
import {formatPhone} from '../../utils/phone';

type Detail = Schemas['ActivityDetail'];
type Formatters = {t: TFunction} & Pick<
  DateFormat,
  'formatDate' | 'formatWeekday'
>;

export function formatWeekdays(
  weekdays: readonly unknown[],
  formatWeekday: DateFormat['formatWeekday'],
): string {
  const width = weekdays.length === 1 ? 'long' : 'short';
  return WEEKDAYS.filter(weekday => weekdays.includes(weekday))
    .map(weekday => formatWeekday(weekday, width))
    .join(', ');
}

/** Returns the text of a logged value. A code that only a newer server knows gets a general word. */
export function formatDetailValue(
  {t, formatDate, formatWeekday}: Formatters,
  field: Detail['field'],
  value: Detail['after'],
): string {
  if (value === null || value === '') {
    return t('activity.value.none');
  }
  const text = String(value);
  const items = Array.isArray(value) ? value : [text];
  const translateCode = (section: string): string =>
    t(`${section}.${text}`, {defaultValue: t('activity.value.other')});

  switch (field) {
    case 'amount':
    case 'countedCash':
    case 'instalmentAmount':
    case 'openingPaidAmount':
    case 'principal':
    case 'totalOutstanding':
    case 'totalPayable':
      return formatPaise(Number(value));
    case 'customerCount':
    case 'loanAccountCount':
      return formatCount(Number(value));
    case 'date':
    case 'startDate':
    case 'addedHolidays':
    case 'removedHolidays':
      return items.map(date => formatDate(date)).join(', ');
    case 'closedWeekdays':
      return formatWeekdays(items, formatWeekday) || t('activity.value.none');
    case 'collectionWeekdays':
      return (
        formatWeekdays(items, formatWeekday) ||
        t('domain.intervalDays', {count: 1})
      );
    case 'hasBilingualReceipts':
    case 'isAppliedToRunningLoans':
    case 'isResolved':
      return t(value ? 'activity.value.yes' : 'activity.value.no');
    case 'order':
    case 'photo':
    case 'pin':
      return t('activity.value.changed');
    case 'phone':
      return formatPhone(text);
    case 'reason':
      return translateReason(t, text);
    case 'role':
    case 'scheduleType':
      return translateCode(`domain.${field}`);
    case 'defaultLang':
    case 'recordType':
      return translateCode(`activity.${field}`);
    case 'errorCode':
      return translateCode('errors');
    default:
      return text;
  }
}
