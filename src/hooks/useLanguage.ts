import type {Language} from '@dinavaravu/domain';
import {useTranslation} from 'react-i18next';

/** Returns the language in which the interface is rendered. */
export const useLanguage = (): Language =>
  useTranslation().i18n.language === 'ta' ? 'ta' : 'en';
