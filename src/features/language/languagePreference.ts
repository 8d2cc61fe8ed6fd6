import {type Language, LANGUAGES} from '@dinavaravu/domain';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../hooks/useServices';
import type {PreferenceService} from '../../services/storage';

const LANGUAGE_KEY = 'language';

/** Resolves to null on the first launch. */
export async function loadLanguage(
  preferences: PreferenceService,
): Promise<Language | null> {
  const storedValue = await preferences.getItem(LANGUAGE_KEY);
  return LANGUAGES.find(language => language === storedValue) ?? null;
}

/** Returns a function that switches the language at once and stores the choice. */
export const useSetLanguage = (): ((language: Language) => Promise<void>) => {
  const {i18n} = useTranslation();
  const {preferences} = useServices();
  return async language => {
    await i18n.changeLanguage(language);
    await preferences.setItem(LANGUAGE_KEY, language);
  };
};
