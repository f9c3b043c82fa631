import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

import type { Settings } from '../settings';
import { invalidInput } from './refusal';

function parse(typed: string, { PHONE_COUNTRIES }: Settings) {
  const number = parsePhoneNumberFromString(typed.replace(/^00/, '+'), {
    defaultCountry: PHONE_COUNTRIES[0],
    extract: false,
  });
  if (!number?.isValid() || number.ext)
    throw invalidInput({ phone: 'invalid_phone' });
  return number;
}

/** A number to call, of any kind and country, in E.164. */
export function readPhone(typed: string, settings: Settings): string {
  return parse(typed, settings).number;
}

/** A number that can hold an account, in E.164: one that takes texts, in a country that is served. */
export function readAccountPhone(typed: string, settings: Settings): string {
  const number = parse(typed, settings);
  if (!number.country || !settings.PHONE_COUNTRIES.includes(number.country))
    throw invalidInput({ phone: 'unsupported_country' });
  if (!number.getType()?.includes('MOBILE'))
    throw invalidInput({ phone: 'invalid_phone' });
  return number.number;
}
