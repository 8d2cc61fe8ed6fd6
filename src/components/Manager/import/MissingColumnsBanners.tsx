import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import type {ImportPreview} from '../../../features/imports/useImportPreview';
import {Banner} from '../../ui';

export const MissingColumnsBanners: FC<{preview: ImportPreview}> = ({
  preview,
}) => {
  const {t} = useTranslation();
  const getFieldName = (field: Schemas['ImportField']) =>
    t(
      field === 'openingPaidAmount'
        ? 'import.paidOrBalance'
        : `import.fields.${field}`,
    );
  return preview.incompleteTables.map(
    ({sheetName, rowCount, missingFields}, index) => (
      <Banner
        key={index}
        tone="warning"
        title={
          sheetName
            ? t('import.sheetLeftOut', {sheetName})
            : t('import.rowsUnreadable', {count: rowCount})
        }
        message={t('import.missingColumns', {
          fields: missingFields.map(getFieldName).join(', '),
        })}
      />
    ),
  );
};
