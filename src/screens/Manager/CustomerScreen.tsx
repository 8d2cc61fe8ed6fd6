import {formatPaise, sumBy} from '@dinavaravu/domain';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Pencil from 'lucide-react-native/icons/pencil';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {StatusBanners} from '../../components/common/StatusBanners';
import {CustomerProfile} from '../../components/Manager/customers/CustomerProfile';
import {MissingRecordScreen} from '../../components/common/MissingRecordScreen';
import {RefusedEditBanner} from '../../components/Manager/edits/RefusedEditBanner';
import {LoanCard} from '../../components/Manager/loans/LoanCard';
import {
  Button,
  EmptyState,
  FigureRow,
  IconButton,
  Screen,
  SectionHeader,
  StackHeader,
  SummaryCard,
} from '../../components/ui';
import {selectCustomerLoans} from '../../features/customers/selectors';
import {useArchivedLoans} from '../../features/loans/archivedLoans';
import {useOverdueAmount} from '../../features/loans/useOverdueAmount';
import {
  selectCustomersById,
  selectRouteNumbersById,
} from '../../features/records/customerSelectors';
import {selectLinesById} from '../../features/records/lineSelectors';
import {useReadOnlyReason} from '../../features/sync/useReadOnlyReason';
import type {AppScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {joinLabels} from '../../utils/joinLabels';

type LoanAccount = Schemas['LoanAccount'];

/** Running loans first, then the newest. */
const compareLoans = (first: LoanAccount, second: LoanAccount): number =>
  Number(first.status === 'closed') - Number(second.status === 'closed') ||
  second.startDate.localeCompare(first.startDate);

export const CustomerScreen: FC<AppScreenProps<'Customer'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const {customerId} = route.params;
  const isReadOnly = useReadOnlyReason() !== null;
  const customer = useAppSelector(state =>
    selectCustomersById(state).get(customerId),
  );
  const lineId = customer?.lineId ?? '';
  const lineName = useAppSelector(
    state => selectLinesById(state).get(lineId)?.name,
  );
  const routeNumber = useAppSelector(state =>
    selectRouteNumbersById(state).get(customerId),
  );
  const currentLoans = useAppSelector(state =>
    selectCustomerLoans(state, customerId),
  );
  const overdueAmount = useOverdueAmount(currentLoans);
  const loans = [...currentLoans, ...useArchivedLoans(customerId)].sort(
    compareLoans,
  );

  if (!customer || customer.deletedAt) {
    return (
      <MissingRecordScreen
        screenTitle={customer?.name ?? t('tabs.customers')}
      />
    );
  }
  return (
    <Screen
      header={
        <StackHeader
          title={customer.name}
          subtitle={joinLabels(
            lineName,
            t('customers.position.number', {number: routeNumber}),
          )}
          actions={
            <IconButton
              icon={Pencil}
              label={t('customers.edit')}
              isDisabled={isReadOnly}
              onPress={() => navigation.navigate('CustomerForm', {customerId})}
            />
          }
        />
      }
      footer={
        <Button
          icon={CirclePlus}
          label={t('loans.add')}
          isDisabled={isReadOnly}
          onPress={() => navigation.navigate('LoanForm', {customerId})}
        />
      }>
      <StatusBanners />
      <RefusedEditBanner recordIds={[customerId]} />
      {loans.length > 0 && (
        <SummaryCard>
          <FigureRow
            figures={[
              {
                variant: 'title',
                label: t('domain.outstanding'),
                value: formatPaise(sumBy(loans, loan => loan.outstanding)),
              },
              {
                variant: 'title',
                label: t('domain.overdue'),
                value: formatPaise(overdueAmount),
                tone: overdueAmount > 0 ? 'error' : 'default',
              },
            ]}
          />
        </SummaryCard>
      )}
      <CustomerProfile customer={customer} />
      {loans.length === 0 ? (
        <EmptyState
          isCompact
          icon={NotebookText}
          title={t('loans.emptyTitle')}
          message={t('loans.emptyMessage')}
        />
      ) : (
        <SectionHeader
          title={t('loans.listTitle')}
          trailing={
            <Button
              variant="link"
              icon={FileText}
              label={t('customers.statement')}
              onPress={() => navigation.navigate('Statement', {customerId})}
            />
          }
        />
      )}
      {loans.map(loan => (
        <LoanCard
          key={loan.id}
          loan={loan}
          onPress={() =>
            navigation.navigate('LoanAccount', {loanAccountId: loan.id})
          }
        />
      ))}
    </Screen>
  );
};
