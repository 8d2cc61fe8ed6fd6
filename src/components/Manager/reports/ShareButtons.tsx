import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share2 from 'lucide-react-native/icons/share-2';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type FileRequest,
  useShareFile,
} from '../../../features/files/useShareFile';
import {getFileFormat} from '../../../features/reports/fileRequests';
import {Button, showToast, SplitRow} from '../../ui';

/** A button for each file. The last one is the primary action. */
export const ShareButtons: FC<{files: FileRequest[]}> = ({files}) => {
  const {t} = useTranslation();
  const {shareFile, pendingFileName} = useShareFile(message =>
    showToast(message, 'danger'),
  );
  return (
    <SplitRow>
      {files.map(file => {
        const format = getFileFormat(file.fileName);
        const isPrimary = file === files.at(-1);
        const isPending = pendingFileName === file.fileName;
        return (
          <Button
            key={format}
            variant={isPrimary ? 'primary' : 'outline'}
            icon={isPrimary ? Share2 : FileSpreadsheet}
            label={
              isPrimary
                ? t(`reports.shareAs.${format}`)
                : t(`reports.format.${format}`)
            }
            accessibilityLabel={t(`reports.shareAs.${format}`)}
            isLoading={isPending}
            isDisabled={pendingFileName !== null && !isPending}
            onPress={() => shareFile(file)}
          />
        );
      })}
    </SplitRow>
  );
};
