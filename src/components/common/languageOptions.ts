import type {Language} from '@dinavaravu/domain';
import Languages from 'lucide-react-native/icons/languages';
import type {Option} from '../ui';

/** Each language is named in itself, whatever the current one is. */
export const LANGUAGE_OPTIONS: Option<Language>[] = [
  {value: 'ta', label: 'தமிழ்', icon: Languages},
  {value: 'en', label: 'English', icon: Languages},
];
