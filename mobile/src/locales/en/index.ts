import { account } from './account';
import { common } from './common';
import { format } from './format';
import { jobs } from './jobs';

export const en = {
  common,
  format,
  account,
  jobs,
};
