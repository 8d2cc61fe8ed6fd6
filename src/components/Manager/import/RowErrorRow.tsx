import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {joinLabels} from '../../../utils/joinLabels';
import {ListRow} from '../../ui';

type Props = {rowError: Schemas['ImportRowError']};

export const RowErrorRow = memo(({rowError}: Props) => {
  const {t} = useTranslation();
  const {sheetName, row, customerName, cause, column, value} = rowError;
  return (
    <ListRow
      icon={CircleAlert}
      tone="danger"
      title={joinLabels(
        sheetName,
        t('import.row', {row: String(row)}),
        customerName,
      )}
      subtitle={t(`import.causes.${cause}`, {column, value})}
    />
  );
});
