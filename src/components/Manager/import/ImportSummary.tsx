import Columns3 from 'lucide-react-native/icons/columns-3';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileX from 'lucide-react-native/icons/file-x';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {ImportPreview} from '../../../features/imports/useImportPreview';
import {EmptyState} from '../../ui';
import {ImportTotalsCard} from './ImportTotalsCard';

/** The totals that the import would add, or why it would add nothing. */
export const ImportSummary: FC<{preview: ImportPreview}> = ({preview}) => {
  const {t} = useTranslation();
  const hasExistingLoans = preview.existingLoanCount > 0;
  if (preview.loanAccountCount > 0) {
    return (
      <ImportTotalsCard
        label={t(
          hasExistingLoans
            ? 'import.newOutstanding'
            : 'import.totalOutstanding',
        )}
        totals={preview}
      />
    );
  }
  if (preview.incompleteTables.length > 0) {
    return (
      <EmptyState
        icon={Columns3}
        tone="warning"
        title={t('import.columnsNeeded')}
      />
    );
  }
  if (hasExistingLoans && preview.rowErrors.length === 0) {
    return (
      <EmptyState
        icon={CopyCheck}
        tone="success"
        title={t('import.nothingNew')}
        message={t('import.allImported')}
      />
    );
  }
  const noLoansKey =
    preview.hiddenSheetNames.length > 0
      ? 'import.noVisibleLoans'
      : 'import.noLoans';
  return (
    <EmptyState
      isCompact
      icon={FileX}
      tone="warning"
      title={t('import.nothingNew')}
      message={t(
        preview.rowErrors.length > 0 ? 'import.fixAndRepeat' : noLoansKey,
      )}
    />
  );
};
