import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { Routes } from './routes';

/** Addresses for a browser's Back and Reload. The phone app takes no links. */
export const links: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: 'Jobs',
    screens: {
      ProfileSetup: 'welcome',
      Jobs: '',
      JobForm: {
        path: 'post/:jobId/:source',
        screens: { Role: 'role', Schedule: 'schedule', Location: 'location', Change: 'change/:field' },
      },
      JobDetail: { path: 'jobs/:jobId', screens: { Applicants: '', Matches: 'matches' } },
      Worker: 'jobs/:jobId/workers/:workerId',
      Notifications: 'notifications',
      Settings: 'settings',
      EditProfile: 'settings/profile',
    },
  },
};

/** Has a browser start at Jobs next time, as a phone always does. */
export function forgetAddress(): void {
  if (links.enabled) history.replaceState(null, '', '/app/');
}
