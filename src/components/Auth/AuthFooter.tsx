import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {Button, Column, Text} from '../ui';

export const AuthFooter: FC = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Column align="center">
      <Text variant="caption" tone="secondary" align="center">
        {t('auth.disclaimer')}
      </Text>
      <Button
        variant="link"
        label={t('auth.privacyNotice')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Column>
  );
};
