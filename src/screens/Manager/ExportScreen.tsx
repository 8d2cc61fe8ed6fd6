import {REPORT_LIMITS} from '@dinavaravu/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Users from 'lucide-react-native/icons/users';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {OptionalRangeChips} from '../../components/Manager/reports/OptionalRangeChips';
import {REPORT_STYLES} from '../../components/Manager/reports/reportStyles';
import {ShareButtons} from '../../components/Manager/reports/ShareButtons';
import {
  Banner,
  type DateRange,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  StackHeader,
} from '../../components/ui';
import {selectBusiness} from '../../features/records/cacheSelectors';
import {createExportRequest} from '../../features/reports/fileRequests';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useLanguage} from '../../hooks/useLanguage';
import type {AppScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';

export const ExportScreen: FC<AppScreenProps<'Export'>> = () => {
  const {t} = useTranslation();
  const {formatDateRange} = useDateFormat();
  const language = useLanguage();
  const {name} = useAppSelector(selectBusiness);
  const [range, setRange] = useState<DateRange | null>(null);
  const period = range
    ? formatDateRange(range.from, range.to)
    : t('reports.range.all');

  return (
    <Screen
      header={
        <StackHeader title={t('reports.export.title')} subtitle={name}>
          <OptionalRangeChips range={range} onChange={setRange} />
        </StackHeader>
      }
      footer={
        <ShareButtons
          files={[createExportRequest(name, {...range, language})]}
        />
      }>
      <SectionHeader title={t('reports.export.contents')} />
      <ListCard>
        <ListRow
          icon={Users}
          tone="info"
          title={t('reports.export.loanBook')}
          subtitle={t('reports.export.loanBookHint')}
        />
        <ListRow
          {...REPORT_STYLES.dayBook}
          title={t('reports.dayBook.description')}
          subtitle={period}
        />
        <ListRow
          icon={ClipboardCheck}
          tone="warning"
          title={t('reports.export.closes')}
          subtitle={period}
        />
        <ListRow
          {...REPORT_STYLES.lines}
          title={t('reports.export.linesAndStaff')}
        />
      </ListCard>
      <Banner
        tone="info"
        message={t('reports.export.limit', {
          recordCount: REPORT_LIMITS.workbookRecordCount,
        })}
      />
    </Screen>
  );
};
