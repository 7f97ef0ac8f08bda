import { accountRoutes } from './account/routes';
import { applicantRoutes } from './applicants/routes';
import { authRoutes } from './auth/routes';
import { candidateRoutes } from './candidates/routes';
import { companionRoutes } from './companion/routes';
import { contactRoutes } from './contacts/routes';
import type { Context } from './context';
import type { Api } from './http/api';
import { jobRoutes } from './jobs/routes';
import { marketRoutes } from './market/routes';
import { matchingRoutes } from './matching/routes';
import { notificationRoutes } from './notifications/routes';
import { statusRoutes } from './status/routes';
import { videoRoutes } from './videos/routes';

export const routeGroups: ((api: Api, context: Context) => void)[] = [
  statusRoutes,
  authRoutes,
  accountRoutes,
  jobRoutes,
  marketRoutes,
  matchingRoutes,
  applicantRoutes,
  candidateRoutes,
  contactRoutes,
  videoRoutes,
  notificationRoutes,
  companionRoutes,
];
