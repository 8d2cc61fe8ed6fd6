import type {Language} from '@dinavaravu/domain';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AuthLayout} from '../../components/Auth/AuthLayout';
import {LANGUAGE_OPTIONS} from '../../components/common/languageOptions';
import {Button, OptionGroup} from '../../components/ui';
import {useSetLanguage} from '../../features/language/languagePreference';
import {useLanguage} from '../../hooks/useLanguage';
import type {AuthScreenProps} from '../../navigation/types';

export const LanguageScreen: FC<AuthScreenProps<'Language'>> = ({
  navigation,
}) => {
  const {t} = useTranslation();
  const setLanguage = useSetLanguage();
  const [choice, setChoice] = useState<Language>(useLanguage());

  const confirmChoice = async (): Promise<void> => {
    await setLanguage(choice).finally(() => navigation.popTo('Phone'));
  };

  return (
    <AuthLayout
      title={t('auth.chooseLanguage', {lng: 'ta'})}
      subtitle={t('auth.chooseLanguage', {lng: 'en'})}>
      <OptionGroup
        isLabelHidden
        label={t('auth.chooseLanguage', {lng: choice})}
        options={LANGUAGE_OPTIONS}
        value={choice}
        onChange={setChoice}
      />
      <Button
        icon={ArrowRight}
        label={t('common.continue', {lng: choice})}
        onPress={confirmChoice}
      />
    </AuthLayout>
  );
};
