import * as v from 'valibot';

import { LIMITS } from '../limits';
import { LOCALES, RELATIONS } from '../vocabulary';
import { figure, id, line, pageFields, wholeNumber } from './fields';

/** Only its shape: the server, which carries the numbering plans, decides whether it is real. */
export const phone = v.pipe(
  figure,
  v.nonEmpty(),
  v.regex(/\d{3}|\d.?\d.?\d/, 'invalid_phone'),
);

export const personName = line(LIMITS.personName);
const locale = v.optional(v.picklist(LOCALES));

export const codeRequest = v.object({ phone, locale });

export const codeVerification = v.object({
  phone,
  code: v.pipe(
    figure,
    v.transform((code) => code.replace(/-/g, '')),
    v.regex(new RegExp(`^\\d{${LIMITS.codeDigits}}$`)),
  ),
  locale,
});

export const profileChange = v.object({
  displayName: v.optional(personName),
  locale,
  notificationsOn: v.optional(v.boolean()),
});

export const newFamilyMember = v.object({
  name: personName,
  relation: v.picklist(RELATIONS),
  /** The server also refuses a year that has not come yet. */
  birthYear: v.nullish(wholeNumber(1900, 2100)),
});

export const familyMemberChange = v.partial(newFamilyMember);

export const notificationsQuery = v.object({
  ...pageFields,
  /** Leaves out those already read. */
  unread: v.optional(v.literal('true')),
});

export const notificationsRead = v.object({
  ids: v.pipe(v.array(id), v.maxLength(LIMITS.largestPage)),
});
