import type {Language} from '@dinavaravu/domain';
import type {StaffContext} from '../../../context';
import en from '../locales/en.json' with {type: 'json'};
import ta from '../locales/ta.json' with {type: 'json'};

export type Labels = typeof en;

export type FileContext = StaffContext & {labels: Labels};

const LABELS: Record<Language, Labels> = {en, ta};

export function createFileContext(
  context: StaffContext,
  language = context.staff.lang,
): FileContext {
  return {...context, labels: LABELS[language]};
}
