import { emailAddress, plainTyping } from '@intro-network/contracts/accounts';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

import { fieldRefusal } from '../../platform/refusal';

/** Address books wrap what they copy in direction marks, a link's scheme or a name. */
function unwrap(typed: string): string {
  const visible = plainTyping(typed);
  return (/<([^<>]+)>$/.exec(visible)?.[1] ?? visible).trim().replace(/^(mailto|tel):\s*/i, '');
}

function readEmail(typed: string): string {
  const { data, error } = emailAddress.safeParse(typed);
  if (!error) return data;
  throw fieldRefusal('invalid', 'contact', 'Check the e-mail address, such as name@example.com.');
}

function readPhone(typed: string, region: string): string {
  const defaultCountry = isSupportedCountry(region) ? region : undefined;
  // People write 00 for + even where their own exchange dials out with other digits.
  const number = [typed, typed.replace(/^00/, '+')]
    .map(spelling => parsePhoneNumberFromString(spelling, { defaultCountry, extract: false }))
    .find(read => read?.isPossible());
  if (number) return number.number;
  throw fieldRefusal(
    'invalid',
    'contact',
    'Enter an e-mail address, or a phone number with its country code, such as +44 7400 123456.',
  );
}

/** The one form of a contact, however it was typed: a lower-case address or an E.164 number. */
export function readContact(typed: string, region?: string | null): string {
  const contact = unwrap(typed);
  return contact.includes('@') ? readEmail(contact) : readPhone(contact, region ?? '');
}

export const showContact = (contact: string) =>
  parsePhoneNumberFromString(contact, { extract: false })?.formatInternational() ?? contact;
