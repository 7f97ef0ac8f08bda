import { parsePhoneNumberFromString, type MetadataJson } from 'libphonenumber-js/core';
import india from './data/india-mobile-metadata.json';
import type { Reading } from './messages';
import { cleanLine, toAsciiDigits } from './text';

// A country code or trunk zero counts as one only when ten digits follow: 9198765432 is a whole number.
const NATIONAL = /^(?:\+91|0091|091|91)?0?(\d{10})$/;

/** Reads an Indian mobile number, however it was typed or pasted, as E.164. */
export function readMobile(typed: string): Reading<string> {
  const compact = toAsciiDigits(cleanLine(typed)).replace(/[\s().\-\u2010-\u2015]/g, '');
  if (compact === '') return { problem: 'phone_required' };
  if (!/^\+?\d*$/.test(compact)) return { problem: 'phone_characters' };
  if (/^(\+|00)(?!91)/.test(compact)) return { problem: 'phone_not_indian' };

  const national = NATIONAL.exec(compact)?.[1];
  if (!national) return { problem: 'phone_length' };
  const number = parsePhoneNumberFromString(`+91${national}`, india as unknown as MetadataJson);
  return number?.isValid() ? { value: number.number } : { problem: 'phone_not_mobile' };
}

/** `+919876543210` as `+91 98765 43210`. */
export function formatMobile(phone: string): string {
  return phone.replace(/^(\+91)(\d{5})(\d{5})$/, '$1 $2 $3');
}
