import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {selectUnsyncedEdit} from '../../../features/customers/selectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../store/hooks';
import {Banner} from '../../ui';

/** Explains why an edit of one of `recordIds` was rolled back. */
export const RefusedEditBanner: FC<{recordIds: string[]}> = ({recordIds}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const edit = useAppSelector(state => selectUnsyncedEdit(state, recordIds));
  return edit?.syncState === 'failed' ? (
    <Banner
      tone="danger"
      title={t('customers.changeNotSaved')}
      message={t([
        `errors.${edit.lastError ?? 'unexpected'}`,
        'errors.unexpected',
      ])}
      action={{
        label: t('customers.reviewChange'),
        onPress: () => navigation.navigate('Sync'),
      }}
    />
  ) : null;
};
