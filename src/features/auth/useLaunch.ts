import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../hooks/useServices';
import {loadLanguage} from '../language/languagePreference';
import {useAuth} from './useAuth';

/** Restores the stored language and sign-in. A failure reaches the error boundary. */
export const useLaunch = (): {isLaunched: boolean; hasLanguage: boolean} => {
  const {current: i18n} = useRef(useTranslation().i18n);
  const {preferences} = useServices();
  const auth = useAuth();
  const [isLaunched, setIsLaunched] = useState(false);
  const [hasLanguage, setHasLanguage] = useState(false);
  const [launchError, setLaunchError] = useState<unknown>(null);

  useEffect(() => {
    const markLanguageChosen = (): void => setHasLanguage(true);
    async function launchApp(): Promise<void> {
      const language = await loadLanguage(preferences);
      if (language) {
        await i18n.changeLanguage(language);
      }
      await auth.restoreSignIn();
      setIsLaunched(true);
    }
    i18n.on('languageChanged', markLanguageChosen);
    launchApp().catch(setLaunchError);
    return () => i18n.off('languageChanged', markLanguageChosen);
  }, [i18n, preferences, auth]);

  if (launchError) {
    throw launchError;
  }
  return {isLaunched, hasLanguage};
};
