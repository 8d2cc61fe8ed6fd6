import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Route from 'lucide-react-native/icons/route';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {selectTodaySessionId} from '../../../features/daySessions/selectors';
import {selectCustomers} from '../../../features/records/customerSelectors';
import {selectLoanAccountsByCustomerId} from '../../../features/records/loanSelectors';
import {useReadOnlyReason} from '../../../features/sync/useReadOnlyReason';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../store/hooks';
import {Button, OptionSheet} from '../../ui';

type Props = {daySessionId: string};

const CustomerSheet: FC<Props & {onClose: () => void}> = ({
  daySessionId,
  onClose,
}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const loansByCustomerId = useAppSelector(selectLoanAccountsByCustomerId);
  const options = useAppSelector(selectCustomers)
    .filter(({id}) =>
      loansByCustomerId.get(id)?.some(loan => loan.status === 'active'),
    )
    .map(({id, name, address}) => ({
      value: id,
      label: name,
      description: address ?? undefined,
    }));
  return (
    <OptionSheet
      isVisible
      title={t('day.chooseCustomer')}
      subtitle={t('day.chooseCustomerHint')}
      options={options}
      value={null}
      onChange={customerId =>
        navigation.navigate('Visit', {customerId, daySessionId})
      }
      onClose={onClose}
    />
  );
};

/** Today's entries are made on the route. An earlier day has no route, so its customer is chosen from a list. */
export const AddEntryButton: FC<Props> = ({daySessionId}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const readOnlyReason = useReadOnlyReason();
  const isToday = useAppSelector(selectTodaySessionId) === daySessionId;
  const [isChoosing, setIsChoosing] = useState(false);

  if (isToday) {
    return (
      <Button
        icon={Route}
        label={t('day.goToRoute')}
        onPress={() => navigation.navigate('AgentTabs', {screen: 'Route'})}
      />
    );
  }
  return (
    <>
      <Button
        icon={CirclePlus}
        label={t('day.addEntry')}
        disabledReason={readOnlyReason}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <CustomerSheet
          daySessionId={daySessionId}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
};
