import Check from 'lucide-react-native/icons/check';
import EqualNot from 'lucide-react-native/icons/equal-not';
import Landmark from 'lucide-react-native/icons/landmark';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReconciliationStatus} from '../../../features/reconciliations/queries';
import type {IconStyle} from '../../common/recordStyles';

export const STATUS_STYLES: Record<ReconciliationStatus, IconStyle> = {
  not_in_statement: {icon: SearchX, tone: 'danger'},
  amount_differs: {icon: EqualNot, tone: 'warning'},
  no_entry: {icon: Landmark, tone: 'info'},
  matched: {icon: Check, tone: 'success'},
};
