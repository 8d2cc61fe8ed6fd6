import type {CardStatus} from '@dinavaravu/domain';
import type {LucideIcon} from 'lucide-react-native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Minus from 'lucide-react-native/icons/minus';
import Percent from 'lucide-react-native/icons/percent';
import type {Tone} from '../../../theme';
import {ENTRY_KIND_STYLES} from '../../common/recordStyles';

export const CARD_STATUS_STYLES: Record<
  CardStatus,
  {tone: Tone; icon?: LucideIcon}
> = {
  full: ENTRY_KIND_STYLES.full,
  partial: ENTRY_KIND_STYLES.partial,
  skipped: ENTRY_KIND_STYLES.skip,
  missed: {tone: 'danger', icon: Minus},
  paid_late: {tone: 'info', icon: Clock},
  paid_earlier: {tone: 'info', icon: CheckCheck},
  waived: {tone: 'brand', icon: Percent},
  upcoming: {tone: 'neutral'},
  unknown: {tone: 'neutral', icon: Ellipsis},
};
