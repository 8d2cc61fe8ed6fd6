import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {selectTodayStatus} from '../../../features/daySessions/selectors';
import {selectIsRouteFinished} from '../../../features/route/routeSelectors';
import {selectReadOnlyCause} from '../../../features/sync/selectors';
import {useFocusedSelector} from '../../../hooks/useFocusedSelector';
import {useAppSelector} from '../../../store/hooks';
import {DAY_STATUS_STYLES} from '../../common/recordStyles';
import {StatusBanners} from '../../common/StatusBanners';
import {Banner} from '../../ui';
import {OpenDaySheet} from '../OpenDaySheet';
import {RouteFinishedBanner} from '../RouteFinishedBanner';

export const RouteBanners: FC<{onCloseDay: () => void}> = ({onCloseDay}) => {
  const {t} = useTranslation();
  const status = useAppSelector(selectTodayStatus);
  const isReadOnly = useAppSelector(selectReadOnlyCause) !== null;
  const isRouteFinished = useFocusedSelector(selectIsRouteFinished);
  const [isOpeningDay, setIsOpeningDay] = useState(false);
  const {icon} = DAY_STATUS_STYLES[status];

  return (
    <>
      <StatusBanners />
      {status === 'not_opened' && !isReadOnly && (
        <Banner
          tone="brand"
          icon={icon}
          message={t('route.notOpened')}
          action={{
            label: t('today.openDay'),
            onPress: () => setIsOpeningDay(true),
          }}
        />
      )}
      {(status === 'submitted' || status === 'approved') && (
        <Banner icon={icon} message={t(`visit.dayClosed.${status}`)} />
      )}
      {status === 'open' && isRouteFinished && (
        <RouteFinishedBanner
          action={{label: t('route.closeDay'), onPress: onCloseDay}}
        />
      )}
      {isOpeningDay && <OpenDaySheet onClose={() => setIsOpeningDay(false)} />}
    </>
  );
};
