import type { en } from '../en';
import { account } from './account';
import { common } from './common';
import { format } from './format';
import { jobs } from './jobs';

export const hi: typeof en = {
  common,
  format,
  account,
  jobs,
};
