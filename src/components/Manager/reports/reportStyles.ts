import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Route from 'lucide-react-native/icons/route';
import UserCheck from 'lucide-react-native/icons/user-check';
import type {ReportName} from '../../../features/reports/useReportFiles';
import type {IconStyle} from '../../common/recordStyles';

export const REPORT_STYLES: Record<ReportName, IconStyle> = {
  collections: {icon: CalendarDays, tone: 'info'},
  dayBook: {icon: BookOpen, tone: 'brand'},
  overdue: {icon: Hourglass, tone: 'danger'},
  lines: {icon: Route, tone: 'success'},
  agents: {icon: UserCheck, tone: 'warning'},
};
