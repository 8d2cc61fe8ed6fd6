import PencilLine from 'lucide-react-native/icons/pencil-line';
import RouteIcon from 'lucide-react-native/icons/route';
import Wallet from 'lucide-react-native/icons/wallet';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {TodayOverview} from '../../../features/route/selectTodayOverview';
import {useReadOnlyReason} from '../../../features/sync/useReadOnlyReason';
import {Button} from '../../ui';
import {NextStepButton} from '../NextStepButton';
import {OpenDayButton} from '../OpenDayButton';

type Props = {
  overview: TodayOverview;
  onVisit: (customerId: string) => void;
  onOpenRoute: () => void;
  onOpenClose: () => void;
};

export const TodayAction: FC<Props> = ({
  overview: {status, nextStop, isRouteFinished},
  onVisit,
  onOpenRoute,
  onOpenClose,
}) => {
  const {t} = useTranslation();
  const isReadOnly = Boolean(useReadOnlyReason());
  switch (status) {
    case 'not_opened':
      return <OpenDayButton />;
    case 'open':
      return !isReadOnly && (nextStop || isRouteFinished) ? (
        <NextStepButton
          nextStop={nextStop}
          onVisit={onVisit}
          onCloseDay={onOpenClose}
        />
      ) : (
        <Button
          icon={RouteIcon}
          label={t('today.viewRoute')}
          onPress={onOpenRoute}
        />
      );
    case 'rejected':
      return (
        <Button
          icon={PencilLine}
          label={t('today.correctDay')}
          onPress={onOpenClose}
        />
      );
    case 'submitted':
    case 'approved':
      return (
        <Button
          icon={Wallet}
          label={t('today.viewClose')}
          onPress={onOpenClose}
        />
      );
  }
};
