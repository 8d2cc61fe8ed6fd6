import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import type {Schemas} from '../../../api/types';
import {DAY_STATUS_STYLES, type IconStyle} from '../../common/recordStyles';

const CREATED: IconStyle = {icon: Plus, tone: 'success'};
const UPDATED: IconStyle = {icon: Pencil, tone: 'info'};
const DELETED: IconStyle = {icon: Trash, tone: 'danger'};
const VOIDED: IconStyle = {icon: Ban, tone: 'danger'};
const REFUSED: IconStyle = {icon: CloudAlert, tone: 'warning'};
const ADJUSTED: IconStyle = {icon: BadgePercent, tone: 'warning'};

export const ACTIVITY_STYLES: Record<Schemas['Activity']['kind'], IconStyle> = {
  business_created: {icon: Store, tone: 'brand'},
  business_updated: UPDATED,
  deletion_requested: DELETED,
  deletion_cancelled: {icon: Store, tone: 'success'},
  renewal_requested: {icon: BadgeCheck, tone: 'brand'},
  staff_invited: {icon: UserPlus, tone: 'success'},
  staff_updated: UPDATED,
  staff_deactivated: {icon: UserX, tone: 'danger'},
  staff_reactivated: {icon: UserPlus, tone: 'success'},
  account_deleted: {icon: UserX, tone: 'danger'},
  line_created: CREATED,
  line_updated: UPDATED,
  line_deleted: DELETED,
  line_assigned: {icon: CalendarCheck, tone: 'brand'},
  line_unassigned: {icon: CalendarCheck, tone: 'neutral'},
  customer_created: CREATED,
  customer_updated: UPDATED,
  customer_deleted: DELETED,
  loan_created: CREATED,
  loan_updated: UPDATED,
  loan_deleted: DELETED,
  loan_discounted: ADJUSTED,
  loan_written_off: ADJUSTED,
  book_imported: {icon: FileSpreadsheet, tone: 'success'},
  entry_voided: VOIDED,
  entry_checked: {icon: Flag, tone: 'success'},
  expense_voided: VOIDED,
  cash_movement_voided: VOIDED,
  close_submitted: DAY_STATUS_STYLES.submitted,
  close_approved: DAY_STATUS_STYLES.approved,
  close_rejected: DAY_STATUS_STYLES.rejected,
  record_refused: REFUSED,
  void_refused: REFUSED,
  other: UPDATED,
};
