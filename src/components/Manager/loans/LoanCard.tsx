import {formatPaise} from '@dinavaravu/domain';
import BookCheck from 'lucide-react-native/icons/book-check';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Schemas} from '../../../api/types';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {spacing} from '../../../theme';
import {describeSchedule} from '../../common/describeSchedule';
import {
  AmountText,
  Badge,
  Card,
  Column,
  ListRow,
  ProgressBar,
  Text,
} from '../../ui';
import {getLoanTitle} from './getLoanTitle';
import {LoanBadges} from './LoanBadges';

type Props = {loan: Schemas['LoanAccount']; onPress: () => void};

export const LoanCard: FC<Props> = ({loan, onPress}) => {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const isActive = loan.status === 'active';
  const progressLabel = t('loans.repaid', {
    paid: formatPaise(loan.paidAmount),
    total: formatPaise(loan.totalPayable),
  });
  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow
        icon={isActive ? NotebookText : BookCheck}
        tone={isActive ? 'brand' : 'success'}
        title={getLoanTitle(t, loan)}
        subtitle={
          isActive
            ? `${describeSchedule(t, loan)} · ${formatPaise(loan.instalmentAmount)}`
            : formatDate(loan.startDate)
        }
        trailing={
          isActive ? (
            <AmountText variant="heading" paise={loan.outstanding} />
          ) : (
            <Badge tone="success" label={t('domain.loanClosed')} />
          )
        }
      />
      <Column gap="sm">
        {isActive && (
          <ProgressBar
            value={loan.paidAmount}
            total={loan.totalPayable}
            label={t('loans.progress')}
          />
        )}
        <Text variant="caption" tone="secondary">
          {progressLabel}
        </Text>
        <LoanBadges loans={[loan]} />
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, paddingTop: spacing.xs},
});
