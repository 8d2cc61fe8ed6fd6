import {findPresetReason} from '@dinavaravu/domain';
import type {TFunction} from 'i18next';

/** Translates a preset reason of a void or a rejection. A typed reason is unchanged. */
export function translateReason(t: TFunction, reason?: string | null): string {
  const presetName = reason && findPresetReason(reason);
  return presetName ? t(`presetReason.${presetName}`) : (reason ?? '');
}
