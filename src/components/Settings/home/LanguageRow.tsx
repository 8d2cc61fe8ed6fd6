import Languages from 'lucide-react-native/icons/languages';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSetLanguage} from '../../../features/language/languagePreference';
import {useLanguage} from '../../../hooks/useLanguage';
import {LANGUAGE_OPTIONS} from '../../common/languageOptions';
import {ListRow, OptionSheet} from '../../ui';

export const LanguageRow: FC = () => {
  const {t} = useTranslation();
  const language = useLanguage();
  const setLanguage = useSetLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon={Languages}
        tone="success"
        title={t('settings.language')}
        subtitle={LANGUAGE_OPTIONS.find(({value}) => value === language)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('auth.changeLanguage')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};
