import {type Language, LANGUAGES} from './enums';

const en = {
  wrongAmount: 'Wrong amount',
  wrongCustomer: 'Wrong customer',
  wrongMethod: 'Cash and UPI mixed up',
  wrongCategory: 'Wrong category',
  customerPaid: 'Customer paid after all',
  duplicate: 'Entered twice',
  quickCollect: 'Quick collect tapped by mistake',
  recount: 'Count the cash again',
  wrongEntry: 'An entry is wrong or missing',
  wrongExpense: 'An expense needs correcting',
  upiNotReceived: 'A UPI payment was not received',
};

type PresetReason = keyof typeof en;

/**
 * The preset reasons of voids and rejections. A record stores the text in its author's language,
 * so rewording a preset leaves older records untranslated.
 */
export const PRESET_REASONS: Record<Language, typeof en> = {
  en,
  ta: {
    wrongAmount: 'தொகை தவறு',
    wrongCustomer: 'வாடிக்கையாளர் தவறு',
    wrongMethod: 'ரொக்கம், UPI மாறிவிட்டது',
    wrongCategory: 'செலவு வகை தவறு',
    customerPaid: 'பிறகு பணம் கொடுத்தார்',
    duplicate: 'இரண்டு முறை பதிவானது',
    quickCollect: 'விரைவு வசூலில் தவறாகத் தொட்டது',
    recount: 'பணத்தை மீண்டும் எண்ணவும்',
    wrongEntry: 'பதிவு தவறு அல்லது விடுபட்டது',
    wrongExpense: 'செலவைத் திருத்த வேண்டும்',
    upiNotReceived: 'UPI பணம் வரவில்லை',
  },
};

/** Returns undefined for a reason that the user typed. */
export function findPresetReason(reason: string): PresetReason | undefined {
  return (Object.keys(en) as PresetReason[]).find(name =>
    LANGUAGES.some(language => PRESET_REASONS[language][name] === reason),
  );
}
