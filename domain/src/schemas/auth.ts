import * as z from 'zod/mini';
import { readCode } from '../sign-in-code';
import { pushToken } from './account';
import { mobile, typedAs } from './fields';

const refreshToken = z.string().check(z.maxLength(200));

export const codeRequest = z.object({ phone: mobile });
export const codeCheck = z.object({ phone: mobile, code: typedAs(readCode, 'code_format') });
export const refreshRequest = z.object({ refreshToken });
export const signOutRequest = z.object({ refreshToken, pushToken: z.nullish(pushToken) });

export const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.output<typeof tokens>;

export const signedIn = z.extend(tokens, { isNew: z.boolean(), employerId: z.string() });
export type SignedIn = z.output<typeof signedIn>;
