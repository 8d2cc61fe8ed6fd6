import RouteIcon from 'lucide-react-native/icons/route';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {RouteLine} from '../../../features/route/routeSelectors';
import {joinLabels} from '../../../utils/joinLabels';
import {AmountText, Card, ListCard, ListRow, SectionHeader} from '../../ui';
import {EmptyRoute} from '../route/EmptyRoute';

type Props = {lines: RouteLine[]; onOpenRoute: () => void};

export const TodayLines: FC<Props> = ({lines, onOpenRoute}) => {
  const {t} = useTranslation();
  if (lines.length === 0) {
    return (
      <Card>
        <EmptyRoute isCompact />
      </Card>
    );
  }
  return (
    <>
      <SectionHeader title={t('today.lines')} />
      <ListCard>
        {lines.map(({line, stops, targetAmount}) => (
          <ListRow
            key={line.id}
            icon={RouteIcon}
            tone="brand"
            title={line.name}
            subtitle={joinLabels(
              line.area,
              t('today.customerCount', {count: stops.length}),
            )}
            trailing={<AmountText paise={targetAmount} />}
            onPress={onOpenRoute}
          />
        ))}
      </ListCard>
    </>
  );
};
