import {formatCount, formatPaise} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {AgentReportCard} from '../../components/Manager/reports/AgentReportCard';
import {CollectionTotalsCard} from '../../components/Manager/reports/CollectionTotalsCard';
import {ReportLayout} from '../../components/Manager/reports/ReportLayout';
import {SummaryLine} from '../../components/ui';
import type {AppScreenProps} from '../../navigation/types';

export const AgentsReportScreen: FC<AppScreenProps<'AgentsReport'>> = ({
  navigation,
  route: {params},
}) => {
  const {t} = useTranslation();
  const {from, to} = params.filter;
  const openDayBook = (agentId: string) =>
    navigation.navigate('DayBook', {...params, filter: {from, to, agentId}});

  return (
    <ReportLayout
      name="agents"
      selection={params}
      onSelectionChange={navigation.setParams}
      listItems={summary => summary.agents}
      keyExtractor={agent => agent.agentId}
      renderTotals={({totals}) => (
        <CollectionTotalsCard
          totals={totals}
          figures={[
            {
              label: t('reports.visits'),
              value: formatCount(totals.visitedCount),
            },
            {
              label: t('reports.skips'),
              value: formatCount(totals.skippedCount),
            },
          ]}>
          {totals.shortAmount > 0 && (
            <SummaryLine
              label={t('reports.agents.shortTotal')}
              value={formatPaise(totals.shortAmount)}
              tone="error"
            />
          )}
          {totals.excessAmount > 0 && (
            <SummaryLine
              label={t('reports.agents.excessTotal')}
              value={formatPaise(totals.excessAmount)}
            />
          )}
        </CollectionTotalsCard>
      )}
      renderItem={({item}) => (
        <AgentReportCard
          agent={item}
          onPress={() => openDayBook(item.agentId)}
        />
      )}
    />
  );
};
