import {formatPaise} from '@dinavaravu/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Columns3 from 'lucide-react-native/icons/columns-3';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {ImportPreview} from '../../../features/imports/useImportPreview';
import {ListCard, ListRow, SectionHeader} from '../../ui';
import {RowErrorRow} from './RowErrorRow';

type Props = {
  preview: ImportPreview;
  onOpenColumns: () => void;
  onOpenRowErrors: () => void;
};

const VISIBLE_ERROR_COUNT = 5;

/** What to check before importing: the column matches and the sheets and rows that are left out. */
export const ImportNotices: FC<Props> = ({
  preview,
  onOpenColumns,
  onOpenRowErrors,
}) => {
  const {t} = useTranslation();
  const {
    columns,
    rowErrors,
    existingLoanCount,
    futureStartCount,
    hiddenSheetNames,
  } = preview;
  return (
    <>
      <ListCard>
        <ListRow
          icon={Columns3}
          tone={preview.incompleteTables.length > 0 ? 'warning' : 'success'}
          title={t('import.columnsMatched', {
            count: columns.filter(({field}) => field !== 'unused').length,
          })}
          subtitle={t('import.checkColumns')}
          onPress={onOpenColumns}
        />
        {hiddenSheetNames.length > 0 && (
          <ListRow
            icon={EyeOff}
            tone="warning"
            title={t('import.hiddenSheets', {count: hiddenSheetNames.length})}
            subtitle={t('import.hiddenSheetsHint', {
              sheetNames: hiddenSheetNames.map(name => `“${name}”`).join(', '),
            })}
          />
        )}
        {existingLoanCount > 0 && (
          <ListRow
            icon={CopyCheck}
            tone="info"
            title={t('import.existingLoans', {count: existingLoanCount})}
            subtitle={t('import.existingLoansHint', {
              amount: formatPaise(preview.existingOutstanding),
            })}
          />
        )}
        {futureStartCount > 0 && (
          <ListRow
            icon={CalendarClock}
            tone="warning"
            title={t('import.futureLoans', {count: futureStartCount})}
            subtitle={t('import.futureLoansHint')}
          />
        )}
      </ListCard>
      {rowErrors.length > 0 && (
        <>
          <SectionHeader
            title={t('import.rowsToFix', {count: rowErrors.length})}
          />
          <ListCard>
            {rowErrors.slice(0, VISIBLE_ERROR_COUNT).map((rowError, index) => (
              <RowErrorRow key={index} rowError={rowError} />
            ))}
            {rowErrors.length > VISIBLE_ERROR_COUNT && (
              <ListRow
                title={t('import.showAllRows', {total: rowErrors.length})}
                titleTone="brand"
                onPress={onOpenRowErrors}
              />
            )}
          </ListCard>
        </>
      )}
    </>
  );
};
