import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store/hooks';
import {selectReadOnlyCause} from './selectors';

/** Returns the `disabledReason` of an action that creates or changes something, or null. */
export const useReadOnlyReason = (): string | null => {
  const {t} = useTranslation();
  const cause = useAppSelector(selectReadOnlyCause);
  return cause && t(`errors.${cause}`);
};
