import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useShareFile} from '../../../features/files/useShareFile';
import {getFileFormat} from '../../../features/reports/fileRequests';
import type {ReportFilter} from '../../../features/reports/reportFilter';
import {
  REPORT_NAMES,
  useReportFiles,
} from '../../../features/reports/useReportFiles';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {colors} from '../../../theme';
import {Badge, BottomSheet, ListRow, showToast} from '../../ui';
import {REPORT_STYLES} from './reportStyles';

type Props = {isVisible: boolean; filter: ReportFilter; onClose: () => void};

export const ReportFilesSheet: FC<Props> = ({filter, ...sheetProps}) => {
  const {t} = useTranslation();
  const {formatDateRange} = useDateFormat();
  const listFiles = useReportFiles(filter);
  const {shareFile, pendingFileName} = useShareFile(message =>
    showToast(message, 'danger'),
  );
  return (
    <BottomSheet
      {...sheetProps}
      title={t('reports.shareTitle')}
      subtitle={formatDateRange(filter.from, filter.to)}>
      <View>
        {REPORT_NAMES.flatMap(name =>
          listFiles(name).map(file => (
            <ListRow
              key={file.fileName}
              {...REPORT_STYLES[name]}
              title={t(`reports.${name}.title`)}
              trailing={
                pendingFileName === file.fileName ? (
                  <ActivityIndicator
                    aria-label={t('common.loading')}
                    color={colors.brand}
                  />
                ) : (
                  <Badge
                    tone="neutral"
                    label={t(`reports.format.${getFileFormat(file.fileName)}`)}
                  />
                )
              }
              onPress={pendingFileName ? undefined : () => shareFile(file)}
            />
          )),
        )}
      </View>
    </BottomSheet>
  );
};
