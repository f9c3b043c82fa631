import { type CountryCode, isSupportedCountry } from 'libphonenumber-js/max';
import * as v from 'valibot';

import { OperatorError } from './operator-error';

const ARAB_LEAGUE =
  'SA,AE,KW,QA,BH,OM,EG,JO,IQ,LB,SY,YE,PS,MA,DZ,TN,LY,SD,MR,SO,DJ,KM';

function wholeNumber(min: number, max: number) {
  return v.message(
    v.pipe(
      v.string(),
      v.digits(),
      v.transform(Number),
      v.minValue(min),
      v.maxValue(max),
    ),
    `must be a whole number from ${min} to ${max}`,
  );
}

function address(...schemes: string[]) {
  return v.pipe(
    v.string(),
    v.check(
      (url) =>
        URL.canParse(url) &&
        schemes.some((scheme) => url.startsWith(`${scheme}://`)),
      `must be an address that starts with ${schemes.map((scheme) => `${scheme}://`).join(' or ')}`,
    ),
  );
}

const webAddress = address('https', 'http');

const onOrOff = v.pipe(
  v.string(),
  v.toLowerCase(),
  v.picklist(['on', 'off', 'true', 'false', '1', '0'], 'must be on or off'),
  v.transform((value) => ['on', 'true', '1'].includes(value)),
);

const countries = v.pipe(
  v.string(),
  v.toUpperCase(),
  v.transform((list) => list.split(/[\s,]+/)),
  v.everyItem(
    (country) => isSupportedCountry(country),
    'must be two-letter country codes with commas between, as in SA,AE',
  ),
  v.transform((codes) => codes as [CountryCode, ...CountryCode[]]),
);

const settingsSchema = v.object({
  PORT: v.optional(wholeNumber(0, 65535), '3000'),
  HOST: v.optional(v.string(), '127.0.0.1'),
  DATA_DIR: v.optional(v.string()),
  DATABASE_URL: v.optional(address('postgres', 'postgresql')),
  SMS_WEBHOOK_URL: v.optional(webAddress),
  SMS_WEBHOOK_TOKEN: v.optional(
    v.pipe(v.string(), v.regex(/^[!-~]+$/, 'must be ASCII without spaces')),
  ),
  PHONE_COUNTRIES: v.optional(countries, ARAB_LEAGUE),
  SMS_DAILY_LIMIT: v.optional(wholeNumber(1, 10_000_000), '2000'),
  SMS_NUDGES: v.optional(onOrOff, 'off'),
  RATE_LIMIT_PER_MINUTE: v.optional(wholeNumber(1, 1_000_000_000), '1200'),
  TRUST_PROXY: v.optional(v.string(), 'loopback'),
  PUBLIC_URL: v.optional(
    v.pipe(
      webAddress,
      v.transform((url) => url.replace(/\/+$/, '')),
    ),
  ),
  MAP_TILE_URL: v.optional(webAddress),
  MAP_TILE_CREDIT: v.optional(v.string()),
  MAP_TILE_CREDIT_URL: v.optional(webAddress),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

/** A blank setting counts as unset. No message repeats a value, which may hold a password. */
export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = v.safeParse(settingsSchema, Object.fromEntries(given), {
    abortPipeEarly: true,
  });
  if (!result.success)
    throw new OperatorError(
      result.issues
        .map((issue) => `${v.getDotPath(issue)} ${issue.message}`)
        .join('\n'),
    );
  return result.output;
}
