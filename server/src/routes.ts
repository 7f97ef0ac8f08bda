import { companionRoutes } from './companion/routes';
import type { Context } from './context';
import type { Api } from './http/api';
import { marketRoutes } from './market/routes';
import { matchingRoutes } from './matching/routes';
import { statusRoutes } from './status/routes';

export const routeGroups: ((api: Api, context: Context) => void)[] = [
  statusRoutes,
  matchingRoutes,
  marketRoutes,
  companionRoutes,
];
