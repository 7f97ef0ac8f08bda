import type { en } from '../en';
import { account } from './account';
import { common } from './common';
import { format } from './format';

export const hi: typeof en = {
  common,
  format,
  account,
};
