import SearchX from 'lucide-react-native/icons/search-x';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {Button, EmptyState, Screen, StackHeader} from '../ui';

type Props = {screenTitle: string; title?: string; message?: string};

/** Replaces a screen whose record was deleted or has left this phone's scope. */
export const MissingRecordScreen: FC<Props> = ({
  screenTitle,
  title,
  message,
}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen header={<StackHeader title={screenTitle} />}>
      <EmptyState
        icon={SearchX}
        title={title ?? t('customers.missingTitle')}
        message={message ?? t('customers.missingMessage')}>
        <Button
          variant="outline"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      </EmptyState>
    </Screen>
  );
};
