import {formatPaise} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {CollectionTotalsCard} from '../../components/Manager/reports/CollectionTotalsCard';
import {LineReportCard} from '../../components/Manager/reports/LineReportCard';
import {ReportLayout} from '../../components/Manager/reports/ReportLayout';
import type {AppScreenProps} from '../../navigation/types';

export const LinesReportScreen: FC<AppScreenProps<'LinesReport'>> = ({
  navigation,
  route: {params},
}) => {
  const {t} = useTranslation();
  const {from, to} = params.filter;
  const openDayBook = (lineId: string | null) =>
    navigation.navigate(
      'DayBook',
      lineId ? {...params, filter: {from, to, lineId}} : params,
    );

  return (
    <ReportLayout
      name="lines"
      selection={params}
      onSelectionChange={navigation.setParams}
      listItems={summary => summary.lines}
      keyExtractor={line => String(line.lineId)}
      renderTotals={({totals}) => (
        <CollectionTotalsCard
          totals={totals}
          figures={[
            {label: t('reports.due'), value: formatPaise(totals.targetAmount)},
            {
              label: t('domain.outstanding'),
              value: formatPaise(totals.outstanding),
            },
          ]}
        />
      )}
      renderItem={({item}) => (
        <LineReportCard line={item} onPress={() => openDayBook(item.lineId)} />
      )}
    />
  );
};
