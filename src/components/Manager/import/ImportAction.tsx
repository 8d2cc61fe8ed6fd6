import Check from 'lucide-react-native/icons/check';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileUp from 'lucide-react-native/icons/file-up';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {ImportPreview} from '../../../features/imports/useImportPreview';
import {useReadOnlyReason} from '../../../features/sync/useReadOnlyReason';
import {Button} from '../../ui';

type Props = {
  preview: ImportPreview;
  onCommit: () => void;
  onOpenColumns: () => void;
  onChangeFile: () => void;
};

/** The primary action of a preview: to import, or else whatever makes that possible. */
export const ImportAction: FC<Props> = ({
  preview,
  onCommit,
  onOpenColumns,
  onChangeFile,
}) => {
  const {t} = useTranslation();
  const readOnlyReason = useReadOnlyReason();
  const {loanAccountCount, rowErrors, incompleteTables} = preview;
  if (loanAccountCount === 0) {
    return incompleteTables.length > 0 ? (
      <Button
        icon={Columns3}
        label={t('import.matchColumns')}
        onPress={onOpenColumns}
      />
    ) : (
      <Button
        icon={FileUp}
        label={t('import.chooseOtherFile')}
        onPress={onChangeFile}
      />
    );
  }
  const label =
    rowErrors.length > 0
      ? t('import.commitSome', {
          loanCount: loanAccountCount,
          errorCount: rowErrors.length,
        })
      : t('import.commitAll', {count: loanAccountCount});
  return (
    <Button
      icon={Check}
      label={label}
      disabledReason={readOnlyReason}
      onPress={onCommit}
    />
  );
};
