import { account } from './account';
import { common } from './common';
import { format } from './format';

export const en = {
  common,
  format,
  account,
};
