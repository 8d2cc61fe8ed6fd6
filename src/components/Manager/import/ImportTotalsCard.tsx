import {formatCount, formatPaise} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {Divider, Figure, FigureRow, SummaryCard} from '../../ui';

type Props = {label: string; totals: Schemas['ImportResult']};

export const ImportTotalsCard: FC<Props> = ({label, totals}) => {
  const {t} = useTranslation();
  return (
    <SummaryCard>
      <Figure
        variant="display"
        label={label}
        value={formatPaise(totals.totalOutstanding)}
      />
      <Divider />
      <FigureRow
        figures={[
          {label: t('import.lines'), value: formatCount(totals.lineCount)},
          {
            label: t('import.customers'),
            value: formatCount(totals.customerCount),
          },
          {
            label: t('import.loanAccounts'),
            value: formatCount(totals.loanAccountCount),
          },
        ]}
      />
    </SummaryCard>
  );
};
