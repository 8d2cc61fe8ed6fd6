import {formatPaise} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {RouteLoan} from '../../../features/route/routeStop';
import {OptionGroup} from '../../ui';

type Props = {
  loans: RouteLoan[];
  value: string;
  onChange: (loanAccountId: string) => void;
};

export const LoanChooser: FC<Props> = ({loans, ...choiceProps}) => {
  const {t} = useTranslation();
  const options = loans.map(({account, status, dueAmount}, index) => ({
    value: account.id,
    label: t('visit.account', {
      accountNumber: account.accountNumber ?? index + 1,
    }),
    description:
      status === 'pending'
        ? formatPaise(dueAmount)
        : t(`route.filter.${status}`),
  }));
  return (
    <OptionGroup
      {...choiceProps}
      isLabelHidden
      direction="row"
      label={t('visit.chooseLoan')}
      options={options}
    />
  );
};
