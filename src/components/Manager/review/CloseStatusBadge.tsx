import type {DayStatus} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {DAY_STATUS_STYLES} from '../../common/recordStyles';
import {Badge} from '../../ui';

type Props = {status: DayStatus; isSelfApproved?: boolean};

export const CloseStatusBadge: FC<Props> = ({status, isSelfApproved}) => {
  const {t} = useTranslation();
  return (
    <Badge
      tone={DAY_STATUS_STYLES[status].tone}
      label={t(
        isSelfApproved ? 'review.selfApproved' : `domain.dayStatus.${status}`,
      )}
    />
  );
};
