import type {FC} from 'react';
import {DayBookHeading} from '../../components/Manager/reports/DayBookHeading';
import {DayBookRow} from '../../components/Manager/reports/DayBookRow';
import {DayBookTotalsCard} from '../../components/Manager/reports/DayBookTotalsCard';
import {ReportLayout} from '../../components/Manager/reports/ReportLayout';
import {ListCardItem} from '../../components/ui';
import {useDayBook} from '../../features/reports/queries';
import type {AppScreenProps} from '../../navigation/types';

export const DayBookScreen: FC<AppScreenProps<'DayBook'>> = ({
  navigation,
  route: {params},
}) => {
  const query = useDayBook(params.filter);
  const records = query.data ?? [];

  return (
    <ReportLayout
      name="dayBook"
      variant="plain"
      selection={params}
      onSelectionChange={navigation.setParams}
      pagedQuery={query}
      listItems={() => records}
      keyExtractor={record => record.id}
      renderTotals={({totals}) => <DayBookTotalsCard totals={totals} />}
      renderItem={({item: record, index}) => {
        // The records of one agent's day share a heading and a card.
        const isFirst =
          records[index - 1]?.daySessionId !== record.daySessionId;
        const isLast = records[index + 1]?.daySessionId !== record.daySessionId;
        return (
          <>
            {isFirst && <DayBookHeading record={record} />}
            <ListCardItem isFirst={isFirst} isLast={isLast}>
              <DayBookRow record={record} />
            </ListCardItem>
          </>
        );
      }}
    />
  );
};
