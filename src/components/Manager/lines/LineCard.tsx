import {sumBy} from '@dinavaravu/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Route from 'lucide-react-native/icons/route';
import User from 'lucide-react-native/icons/user';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Schemas} from '../../../api/types';
import {
  selectLineCustomers,
  selectUnsyncedEdit,
} from '../../../features/customers/selectors';
import {selectStaffById} from '../../../features/records/cacheSelectors';
import {selectLoanAccountsByCustomerId} from '../../../features/records/loanSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {useAppSelector} from '../../../store/hooks';
import {spacing} from '../../../theme';
import {
  AmountText,
  Badge,
  Card,
  Column,
  ListRow,
  Row,
  Text,
  WEEKDAYS_FROM_MONDAY,
} from '../../ui';
import {UnsyncedEditBadge} from '../edits/UnsyncedEditBadge';

export const LineCard = memo<{line: Schemas['Line']}>(({line}) => {
  const {t} = useTranslation();
  const {formatWeekday} = useDateFormat();
  const navigation = useAppNavigation();
  const customers = useAppSelector(state =>
    selectLineCustomers(state, line.id),
  );
  const loansByCustomerId = useAppSelector(selectLoanAccountsByCustomerId);
  const agent = useAppSelector(state =>
    selectStaffById(state).get(line.defaultAgentId ?? ''),
  );
  const edit = useAppSelector(state => selectUnsyncedEdit(state, [line.id]));
  const loans = customers.flatMap(({id}) => loansByCustomerId.get(id) ?? []);
  const freeWeekdays = WEEKDAYS_FROM_MONDAY.filter(
    weekday => !line.collectionWeekdays.includes(weekday),
  );

  function describeWeekdays(): string {
    const formatWeekdays = (weekdays: number[]): string =>
      weekdays.map(weekday => formatWeekday(weekday)).join(', ');
    if (freeWeekdays.length === 0 || line.collectionWeekdays.length === 0) {
      return t('lines.everyDay');
    }
    return freeWeekdays.length <= 2
      ? t('lines.everyDayExcept', {weekdays: formatWeekdays(freeWeekdays)})
      : formatWeekdays(line.collectionWeekdays);
  }

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('LineForm', {lineId: line.id})}>
      <ListRow
        icon={Route}
        tone="brand"
        title={line.name}
        subtitle={line.area}
        trailing={
          <Column align="flex-end">
            <AmountText
              weight="semiBold"
              paise={sumBy(loans, loan => loan.outstanding)}
            />
            <Text variant="caption" tone="secondary">
              {t('customers.count', {count: customers.length})}
            </Text>
          </Column>
        }
      />
      <Row isWrapping gap="xs">
        {agent?.active && <Badge tone="info" icon={User} label={agent.name} />}
        <Badge icon={CalendarDays} label={describeWeekdays()} />
        {edit && <UnsyncedEditBadge edit={edit} />}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: 0, paddingTop: spacing.xs},
});
