import {parsePhoneNumberFromString} from 'libphonenumber-js';

/** Returns the E.164 form of a typed number, or null. A number without a country code is Indian. */
export function parsePhone(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text.trim(), {
    defaultCountry: 'IN',
    extract: false,
  });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats an E.164 number for display: `+91 90000 00003`. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
