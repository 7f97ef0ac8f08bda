import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type JobTabRoutes = {
  Applicants: undefined;
  Matches: undefined;
};

export type Routes = {
  ProfileSetup: undefined;
  Jobs: undefined;
  JobForm: { jobId: string; basedOn?: string };
  JobDetail: { jobId: string } & NavigatorScreenParams<JobTabRoutes>;
  Worker: { jobId: string; workerId: string };
  Notifications: undefined;
  Settings: undefined;
  EditProfile: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
