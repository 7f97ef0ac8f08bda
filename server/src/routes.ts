import type { Context } from './context';
import type { Api } from './http/api';
import { statusRoutes } from './status/routes';

export const routeGroups: ((api: Api, context: Context) => void)[] = [statusRoutes];
