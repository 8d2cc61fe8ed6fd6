import {formatCount, type OverdueAge} from '@dinavaravu/domain';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {OverdueAgesCard} from '../../components/Manager/reports/OverdueAgesCard';
import {OverdueRow} from '../../components/Manager/reports/OverdueRow';
import {ReportLayout} from '../../components/Manager/reports/ReportLayout';
import {ChipRow} from '../../components/ui';
import {useOverdueAccounts} from '../../features/reports/queries';
import type {AppScreenProps} from '../../navigation/types';

export const OverdueReportScreen: FC<AppScreenProps<'OverdueReport'>> = ({
  navigation,
  route: {params},
}) => {
  const {t} = useTranslation();
  const [selectedAge, setSelectedAge] = useState<OverdueAge | 'all'>('all');
  const query = useOverdueAccounts(
    params.filter,
    selectedAge === 'all' ? undefined : selectedAge,
  );

  return (
    <ReportLayout
      name="overdue"
      variant="grouped"
      selection={params}
      onSelectionChange={navigation.setParams}
      pagedQuery={query}
      listItems={() => query.data ?? []}
      keyExtractor={account => account.id}
      renderTotals={summary => (
        <>
          <OverdueAgesCard summary={summary} date={params.filter.to} />
          {summary.totals.overdueCount > 0 && (
            <ChipRow
              label={t('reports.overdue.ageFilter')}
              options={[
                {value: 'all', label: t('common.all')},
                ...summary.overdueAges.map(({age, overdueCount}) => ({
                  value: age,
                  label: `${t(`reports.overdue.age.${age}`)} (${formatCount(overdueCount)})`,
                })),
              ]}
              value={selectedAge}
              onChange={setSelectedAge}
            />
          )}
        </>
      )}
      renderItem={({item}) => <OverdueRow account={item} />}
    />
  );
};
