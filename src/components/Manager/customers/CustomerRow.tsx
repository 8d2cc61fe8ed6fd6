import {sumBy} from '@dinavaravu/domain';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import type {Schemas} from '../../../api/types';
import {selectCustomerLoans} from '../../../features/customers/selectors';
import {selectLinesById} from '../../../features/records/lineSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../store/hooks';
import {joinLabels} from '../../../utils/joinLabels';
import {AmountText, Avatar, Badge, ListRow} from '../../ui';
import {LoanBadges} from '../loans/LoanBadges';

export const CustomerRow = memo<{customer: Schemas['Customer']}>(
  ({customer}) => {
    const {t} = useTranslation();
    const navigation = useAppNavigation();
    const lineName = useAppSelector(
      state => selectLinesById(state).get(customer.lineId)?.name,
    );
    const loans = useAppSelector(
      state => selectCustomerLoans(state, customer.id),
      shallowEqual,
    );
    const activeLoans = loans.filter(loan => loan.status === 'active');
    const accountNumbers = activeLoans
      .flatMap(loan => loan.accountNumber ?? [])
      .join(', ');
    return (
      <ListRow
        leading={<Avatar name={customer.name} />}
        title={customer.name}
        subtitle={joinLabels(lineName, accountNumbers)}
        trailing={
          activeLoans.length > 0 ? (
            <AmountText
              weight="semiBold"
              paise={sumBy(activeLoans, loan => loan.outstanding)}
            />
          ) : (
            <Badge
              label={t(
                loans.length > 0 ? 'domain.loanClosed' : 'customers.noLoan',
              )}
            />
          )
        }
        onPress={() =>
          navigation.navigate('Customer', {customerId: customer.id})
        }>
        <LoanBadges loans={loans} customerId={customer.id} />
      </ListRow>
    );
  },
);
