import { LIMITS } from './limits';
import type { Reading } from './messages';
import { toAsciiDigits } from './text';

/** The digits of a code as it is typed or pasted, leading zeros kept. */
export function codeDigits(typed: string): string {
  return toAsciiDigits(typed).replace(/\D/g, '');
}

export function readCode(typed: string): Reading<string> {
  const code = codeDigits(typed);
  return code.length === LIMITS.codeLength ? { value: code } : { problem: 'code_format' };
}
