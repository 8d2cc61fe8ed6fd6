import {
  findPresetReason,
  type Language,
  PRESET_REASONS,
} from '@dinavaravu/domain';
import type {StaffContext} from '../../../context';
import en from '../locales/en.json' with {type: 'json'};
import ta from '../locales/ta.json' with {type: 'json'};

export type Labels = typeof en & {presetReason: typeof PRESET_REASONS.en};

export type FileContext = StaffContext & {labels: Labels};

const LABELS: Record<Language, Labels> = {
  en: {...en, presetReason: PRESET_REASONS.en},
  ta: {...ta, presetReason: PRESET_REASONS.ta},
};

export function translateReason(
  labels: Labels,
  reason?: string | null,
): string | null | undefined {
  const presetName = reason && findPresetReason(reason);
  return presetName ? labels.presetReason[presetName] : reason;
}

export function createFileContext(
  context: StaffContext,
  language = context.staff.lang,
): FileContext {
  return {...context, labels: LABELS[language]};
}
