import {formatCount, formatPaise} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {CollectionTotalsCard} from '../../components/Manager/reports/CollectionTotalsCard';
import {ProgressCard} from '../../components/Manager/reports/ProgressCard';
import {ReportLayout} from '../../components/Manager/reports/ReportLayout';
import {listActiveDays} from '../../features/reports/chartSeries';
import {useDateFormat} from '../../hooks/useDateFormat';
import type {AppScreenProps} from '../../navigation/types';
import {joinLabels} from '../../utils/joinLabels';
import {preventLineBreaks} from '../../utils/preventLineBreaks';

export const CollectionsReportScreen: FC<
  AppScreenProps<'CollectionsReport'>
> = ({navigation, route: {params}}) => {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const openDayBook = (date: string) =>
    navigation.navigate('DayBook', {
      preset: 'picked',
      filter: {...params.filter, from: date, to: date},
    });

  return (
    <ReportLayout
      name="collections"
      selection={params}
      onSelectionChange={navigation.setParams}
      listItems={({days}) => listActiveDays(days).reverse()}
      keyExtractor={day => day.date}
      renderTotals={({totals}) => (
        <CollectionTotalsCard
          totals={totals}
          figures={[
            {label: t('reports.due'), value: formatPaise(totals.targetAmount)},
            {
              label: t('reports.visits'),
              value: formatCount(totals.visitedCount),
            },
          ]}
        />
      )}
      renderItem={({item: day}) => (
        <ProgressCard
          title={formatDay(day.date)}
          subtitle={joinLabels(
            t('reports.visitCount', {count: day.visitedCount}),
            preventLineBreaks(
              t('reports.skipCount', {count: day.skippedCount}),
            ),
          )}
          figures={day}
          onPress={() => openDayBook(day.date)}
        />
      )}
    />
  );
};
