import {formatPaise} from '@dinavaravu/domain';
import Route from 'lucide-react-native/icons/route';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ImportPreview} from '../../../features/imports/useImportPreview';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {joinLabels} from '../../../utils/joinLabels';
import {describeSchedule} from '../../common/describeSchedule';
import {
  AmountText,
  Avatar,
  Button,
  ListCard,
  ListRow,
  SectionHeader,
  Text,
} from '../../ui';

// A wrongly matched column can make a line of every row.
const LINE_PAGE_SIZE = 30;

/** Each line's total and a few rows as they were read, to compare with the owner's book. */
export const ImportBreakdown: FC<{preview: ImportPreview}> = ({
  preview: {lines, sampleRows},
}) => {
  const {t} = useTranslation();
  const {formatMonthYear} = useDateFormat();
  const formatLongDate = (date: string) =>
    `${Number(date.slice(-2))} ${formatMonthYear(date)}`;
  const [visibleLineCount, setVisibleLineCount] = useState(LINE_PAGE_SIZE);
  return (
    <>
      <SectionHeader
        title={t('import.byLine')}
        caption={t('domain.outstanding')}
      />
      <ListCard>
        {lines.slice(0, visibleLineCount).map(line => (
          <ListRow
            key={line.name}
            icon={Route}
            tone="brand"
            title={line.name}
            subtitle={t('import.loanCount', {count: line.loanAccountCount})}
            trailing={<AmountText paise={line.totalOutstanding} />}
          />
        ))}
        {lines.length > visibleLineCount && (
          <Button
            variant="link"
            label={t('common.showMore')}
            onPress={() =>
              setVisibleLineCount(visibleLineCount + LINE_PAGE_SIZE)
            }
          />
        )}
      </ListCard>
      <SectionHeader
        title={t('import.sampleRows')}
        caption={t('domain.outstanding')}
      />
      <ListCard>
        {sampleRows.map((loan, index) => (
          <ListRow
            key={index}
            leading={<Avatar name={loan.name} />}
            title={loan.name}
            subtitle={joinLabels(
              t('import.row', {row: String(loan.row)}),
              loan.lineName,
            )}
            trailing={<AmountText paise={loan.outstanding} />}>
            <Text variant="caption">
              {t('import.sampleTerms', {
                date: formatLongDate(loan.startDate),
                total: formatPaise(loan.totalPayable),
                instalment: formatPaise(loan.instalmentAmount),
                schedule: describeSchedule(t, loan),
              })}
            </Text>
          </ListRow>
        ))}
      </ListCard>
    </>
  );
};
