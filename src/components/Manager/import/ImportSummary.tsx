import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {ImportPreview} from '../../../features/imports/useImportPreview';
import {Banner} from '../../ui';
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
    return null;
  }
  if (preview.rowErrors.length > 0) {
    return (
      <Banner
        tone="warning"
        title={t('import.nothingNew')}
        message={t('import.fixAndRepeat')}
      />
    );
  }
  return (
    <Banner
      tone={hasExistingLoans ? 'success' : 'warning'}
      title={t('import.nothingNew')}
      message={t(hasExistingLoans ? 'import.allImported' : 'import.noLoans')}
    />
  );
};
