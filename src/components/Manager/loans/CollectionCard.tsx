import {
  buildCollectionCard,
  CARD_STATUSES,
  type CardStatus,
  type Due,
} from '@dinavaravu/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {type FC, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  findPageIndex,
  listDuePages,
  listMonthPages,
} from '../../../features/loans/cardPages';
import {
  listCountedItems,
  type LoanHistory,
} from '../../../features/loans/loanHistory';
import {selectBusinessDate} from '../../../features/sync/selectors';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {useAppSelector} from '../../../store/hooks';
import {
  Badge,
  Card,
  Column,
  IconButton,
  Row,
  Text,
  WEEKDAYS_FROM_MONDAY,
} from '../../ui';
import {CardCell} from './CardCell';
import {CARD_STATUS_STYLES} from './cardStyles';

type Props = {
  schedule: Due[];
  history: LoanHistory;
  /** A calendar suits a daily loan. Any other gets a grid of its dues and visits. */
  isCalendar: boolean;
  /** Called while the page on screen reaches back beyond `history`. */
  onHistoryNeeded?: () => void;
};

export const CollectionCard: FC<Props> = ({
  schedule,
  history,
  isCalendar,
  onHistoryNeeded,
}) => {
  const {t} = useTranslation();
  const {formatDateRange, formatMonthYear, formatWeekday} = useDateFormat();
  const today = useAppSelector(selectBusinessDate);
  const [visibleDate, setVisibleDate] = useState(today);

  const {pages, statusByDate} = useMemo(() => {
    const days = buildCollectionCard({
      ...history,
      records: listCountedItems(history.items),
      schedule,
      today,
    });
    return {
      pages: isCalendar ? listMonthPages(days) : listDuePages(days),
      statusByDate: new Map<string | null, CardStatus>(
        days.map(day => [day.date, day.status]),
      ),
    };
  }, [history, schedule, today, isCalendar]);
  const pageIndex = findPageIndex(pages, visibleDate);
  const page = pages[pageIndex];
  const visibleStatuses = new Set(
    page?.rows.flat().map(date => statusByDate.get(date)),
  );
  const isIncomplete = visibleStatuses.has('unknown');

  useEffect(() => {
    if (isIncomplete) {
      onHistoryNeeded?.();
    }
  }, [isIncomplete, onHistoryNeeded]);

  if (!page) {
    return null;
  }
  const showPage = (index: number): void =>
    setVisibleDate(pages[index]?.firstDate ?? today);

  return (
    <Card>
      <Row gap="xs">
        <Column isFlexible>
          <Text role="heading" variant="heading">
            {t('collectionCard.title')}
          </Text>
          <Text variant="caption" tone="secondary" aria-live="polite">
            {isCalendar
              ? formatMonthYear(page.firstDate)
              : formatDateRange(page.firstDate, page.lastDate)}
          </Text>
        </Column>
        {pages.length > 1 && (
          <>
            <IconButton
              icon={ChevronLeft}
              label={t('collectionCard.previous')}
              isDisabled={pageIndex === 0}
              onPress={() => showPage(pageIndex - 1)}
            />
            <IconButton
              icon={ChevronRight}
              label={t('collectionCard.next')}
              isDisabled={pageIndex === pages.length - 1}
              onPress={() => showPage(pageIndex + 1)}
            />
          </>
        )}
      </Row>
      <Column gap="xs">
        {isCalendar && (
          <Row aria-hidden gap="xs">
            {WEEKDAYS_FROM_MONDAY.map(weekday => (
              <Column key={weekday} isFlexible align="center">
                <Text variant="caption" weight="medium" tone="secondary">
                  {formatWeekday(weekday, 'narrow')}
                </Text>
              </Column>
            ))}
          </Row>
        )}
        {page.rows.map((dates, rowIndex) => (
          <Row key={rowIndex} gap="xs" align="stretch">
            {dates.map((date, columnIndex) => (
              <CardCell
                key={columnIndex}
                date={date}
                status={statusByDate.get(date)}
                isToday={date === today}
                hasMonth={!isCalendar}
              />
            ))}
          </Row>
        ))}
      </Column>
      <Row isWrapping gap="xs">
        {CARD_STATUSES.filter(status => visibleStatuses.has(status)).map(
          status => (
            <Badge
              key={status}
              {...CARD_STATUS_STYLES[status]}
              label={t(`collectionCard.status.${status}`)}
            />
          ),
        )}
      </Row>
    </Card>
  );
};
