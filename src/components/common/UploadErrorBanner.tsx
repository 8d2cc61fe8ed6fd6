import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {AppError, getErrorCode} from '../../api/errors';
import type {SpreadsheetUpload} from '../../features/files/useSpreadsheetUpload';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {Banner} from '../ui';

/** Says why a file was refused, if it was. `StatusBanners` explains a lapse. */
export const UploadErrorBanner: FC<{upload: SpreadsheetUpload}> = ({
  upload: {error, fileName, retryUpload},
}) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error || getErrorCode(error) === 'lapsed') {
    return null;
  }
  const rowNumber = error instanceof AppError && error.details.rowNumber;
  const retryAction = {label: t('common.retry'), onPress: retryUpload};
  return (
    <Banner
      tone="danger"
      title={
        rowNumber
          ? `${fileName} · ${t('import.row', {row: String(rowNumber)})}`
          : fileName
      }
      message={getErrorMessage(error)}
      action={getErrorCode(error) === 'network_error' ? retryAction : undefined}
    />
  );
};
