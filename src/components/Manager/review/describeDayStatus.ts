import type {DayStatus} from '@dinavaravu/domain';
import type {TFunction} from 'i18next';
import type {Tone} from '../../../theme';
import {DAY_STATUS_STYLES} from '../../common/recordStyles';

export function describeDayStatus(
  t: TFunction,
  status: DayStatus,
  isSelfApproved = false,
): {label: string; tone: Tone} {
  return {
    label: t(
      isSelfApproved ? 'review.selfApproved' : `domain.dayStatus.${status}`,
    ),
    tone: DAY_STATUS_STYLES[status].tone,
  };
}
