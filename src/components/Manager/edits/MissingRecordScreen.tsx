import SearchX from 'lucide-react-native/icons/search-x';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {Button, EmptyState, Screen, StackHeader} from '../../ui';

/** Replaces a screen whose record was deleted or has left this phone's scope. */
export const MissingRecordScreen: FC<{title: string}> = ({title}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen header={<StackHeader title={title} />}>
      <EmptyState
        icon={SearchX}
        title={t('customers.missingTitle')}
        message={t('customers.missingMessage')}>
        <Button
          variant="outline"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      </EmptyState>
    </Screen>
  );
};
