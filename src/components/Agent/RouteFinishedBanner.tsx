import type {ComponentProps, FC} from 'react';
import {useTranslation} from 'react-i18next';
import {selectNotDueCount} from '../../features/day/closeSelectors';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import {Banner} from '../ui';

type Props = Pick<ComponentProps<typeof Banner>, 'action'>;

export const RouteFinishedBanner: FC<Props> = ({action}) => {
  const {t} = useTranslation();
  const notDueCount = useFocusedSelector(selectNotDueCount);
  return (
    <Banner
      tone="success"
      title={t('route.finishedTitle')}
      message={
        notDueCount > 0
          ? t('route.finishedNotDue', {count: notDueCount})
          : t('route.finishedMessage')
      }
      action={action}
    />
  );
};
