import type {Language} from '../enums';
import * as en from './en';
import * as ta from './ta';
import type {Notice, PrivacySectionId} from './types';

export type {Notice, NoticeSection, PrivacySectionId} from './types';

export const PRIVACY_NOTICE: Record<Language, Notice<PrivacySectionId>> = {
  en: en.privacyNotice,
  ta: ta.privacyNotice,
};

export const DELETION_NOTICE: Record<Language, Notice> = {
  en: en.deletionNotice,
  ta: ta.deletionNotice,
};
