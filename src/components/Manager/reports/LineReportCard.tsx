import {formatPaise} from '@dinavaravu/domain';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {AmountText, IconTile, ListCard, ListRow, SummaryLine} from '../../ui';
import {ProgressCard} from './ProgressCard';
import {REPORT_STYLES} from './reportStyles';

type Props = {line: Schemas['LineReport']; onPress: () => void};

export const LineReportCard: FC<Props> = ({line, onPress}) => {
  const {t} = useTranslation();
  if (line.name === null) {
    return (
      <ListCard>
        <ListRow
          icon={CloudAlert}
          tone="danger"
          title={t('domain.syncState.failed')}
          subtitle={t('reports.lines.failedHint')}
          trailing={<AmountText paise={line.collectedAmount} />}
          onPress={onPress}
        />
      </ListCard>
    );
  }
  return (
    <ProgressCard
      title={line.name}
      subtitle={t('reports.lines.overdueCount', {count: line.overdueCount})}
      leading={<IconTile {...REPORT_STYLES.lines} />}
      figures={line}
      onPress={onPress}>
      <SummaryLine
        label={t('domain.outstanding')}
        value={formatPaise(line.outstanding)}
      />
      <SummaryLine
        label={t('domain.overdue')}
        value={formatPaise(line.overdueAmount)}
        tone={line.overdueAmount > 0 ? 'danger' : 'default'}
      />
    </ProgressCard>
  );
};
