import {useTranslation} from 'react-i18next';
import {AppError} from '../../api/errors';
import {useErrorMessage} from '../../hooks/useErrorMessage';

const HOUR_SECONDS = 3600;

/** Like `useErrorMessage`, and says how long to wait after a rate limit. */
export const useSignInErrorMessage = (): ((error: unknown) => string) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  return error => {
    const waitSeconds =
      error instanceof AppError &&
      error.code === 'rate_limited' &&
      error.details.retryAfterSeconds;
    if (!waitSeconds) {
      return getErrorMessage(error);
    }
    return waitSeconds < HOUR_SECONDS
      ? t('auth.waitMinutes', {count: Math.ceil(waitSeconds / 60)})
      : t('auth.waitHours', {count: Math.ceil(waitSeconds / HOUR_SECONDS)});
  };
};
