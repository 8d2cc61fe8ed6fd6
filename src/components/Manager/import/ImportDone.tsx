import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {Banner, EmptyState} from '../../ui';
import {ImportTotalsCard} from './ImportTotalsCard';

type Props = {
  result: Schemas['ImportResult'];
  rowErrorCount: number;
  onOpenRowErrors: () => void;
};

export const ImportDone: FC<Props> = ({
  result,
  rowErrorCount,
  onOpenRowErrors,
}) => {
  const {t} = useTranslation();
  return (
    <>
      <EmptyState
        isCompact
        icon={CircleCheck}
        tone="success"
        title={t('import.doneTitle', {count: result.loanAccountCount})}
        message={t('import.doneMessage')}
      />
      <ImportTotalsCard label={t('import.addedOutstanding')} totals={result} />
      {rowErrorCount > 0 && (
        <Banner
          tone="warning"
          title={t('import.rowsLeftOut', {count: rowErrorCount})}
          message={t('import.fixAndRepeat')}
          action={{label: t('import.showRows'), onPress: onOpenRowErrors}}
        />
      )}
    </>
  );
};
