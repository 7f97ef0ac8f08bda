import { account } from './account';
import { common } from './common';
import { format } from './format';
import { jobs } from './jobs';
import { matches } from './matches';
import { video } from './video';

export const en = {
  common,
  format,
  account,
  jobs,
  matches,
  video,
};
