import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {CallButton} from '../../components/common/CallButton';
import {MissingRecordScreen} from '../../components/common/MissingRecordScreen';
import {QueryContent} from '../../components/common/QueryContent';
import {getLoanTitle} from '../../components/Manager/loans/getLoanTitle';
import {LoanLedger} from '../../components/Manager/loans/LoanLedger';
import {Button, IconButton, Screen, StackHeader} from '../../components/ui';
import {useArchivedLoan} from '../../features/loans/archivedLoans';
import {selectCurrentStaff} from '../../features/records/cacheSelectors';
import {selectCustomersById} from '../../features/records/customerSelectors';
import {selectLinesById} from '../../features/records/lineSelectors';
import {selectLoanAccountsById} from '../../features/records/loanSelectors';
import {useReadOnlyReason} from '../../features/sync/useReadOnlyReason';
import type {AppScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {joinLabels} from '../../utils/joinLabels';

/** Agents open this screen too, without its actions. */
export const LoanAccountScreen: FC<AppScreenProps<'LoanAccount'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const {loanAccountId} = route.params;
  const isReadOnly = useReadOnlyReason() !== null;
  const isManager = useAppSelector(selectCurrentStaff).role !== 'agent';
  const loanOnPhone = useAppSelector(state =>
    selectLoanAccountsById(state).get(loanAccountId),
  );
  const isArchived = isManager && !loanOnPhone;
  const archiveQuery = useArchivedLoan(loanAccountId, isArchived);
  const loan = loanOnPhone ?? archiveQuery.data;
  const customer = useAppSelector(
    state => loan && selectCustomersById(state).get(loan.customerId),
  );
  const line = useAppSelector(
    state => customer && selectLinesById(state).get(customer.lineId),
  );

  if (isArchived && !loan) {
    return (
      <Screen header={<StackHeader title={t('loans.title')} />}>
        <QueryContent query={archiveQuery}>{() => null}</QueryContent>
      </Screen>
    );
  }
  if (!loan || loan.deletedAt || !customer) {
    return <MissingRecordScreen screenTitle={t('loans.title')} />;
  }
  const params = {customerId: customer.id, loanAccountId};
  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={customer.name}
          subtitle={joinLabels(
            line?.name,
            loan.accountNumber && getLoanTitle(t, loan),
          )}
          actions={
            <>
              <CallButton customer={customer} />
              {isManager && !isArchived && (
                <IconButton
                  icon={Pencil}
                  label={t('loans.edit')}
                  isDisabled={isReadOnly}
                  onPress={() => navigation.navigate('LoanForm', params)}
                />
              )}
            </>
          }
        />
      }
      footer={
        isManager && (
          <Button
            icon={Share2}
            label={t('loans.shareStatement')}
            onPress={() => navigation.navigate('Statement', params)}
          />
        )
      }>
      <LoanLedger loan={loan} />
    </Screen>
  );
};
