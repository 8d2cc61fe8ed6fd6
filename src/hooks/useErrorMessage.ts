import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../api/errors';

/** Returns a function that translates any thrown value. A newer server may send an unknown code. */
export const useErrorMessage = (): ((error: unknown) => string) => {
  const {t} = useTranslation();
  return useCallback(
    error => t([`errors.${getErrorCode(error)}`, 'errors.unexpected']),
    [t],
  );
};
