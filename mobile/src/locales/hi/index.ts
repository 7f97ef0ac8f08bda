import type { en } from '../en';
import { account } from './account';
import { applicants } from './applicants';
import { common } from './common';
import { contact } from './contact';
import { format } from './format';
import { jobForm } from './jobForm';
import { jobs } from './jobs';
import { matches } from './matches';
import { video } from './video';
import { notifications } from './notifications';
import { settings } from './settings';

export const hi: typeof en = {
  common,
  format,
  account,
  applicants,
  contact,
  jobs,
  jobForm,
  matches,
  video,
  notifications,
  settings,
};
