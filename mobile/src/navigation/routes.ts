import type { Step } from '@hiring/domain/job-form';
import type { JobFields } from '@hiring/domain/schemas/job-fields';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type JobTabRoutes = {
  Applicants: undefined;
  Matches: undefined;
};

/** `Change` shows one field's step on top of the review. */
export type JobFormRoutes = Record<Step, undefined> & { Change: { field: keyof JobFields } };

export type Routes = {
  ProfileSetup: undefined;
  Jobs: undefined;
  /** `source` is `new`, the job's own id to change it, or another job's id to post that one again. */
  JobForm: { jobId: string; source: string } & NavigatorScreenParams<JobFormRoutes>;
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
