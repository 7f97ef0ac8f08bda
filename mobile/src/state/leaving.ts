import { stored } from '@/constants/storage';
import { createSecureStore } from './secure-store';

interface Leaving {
  /** The refresh tokens of sign-outs that the server has not heard of yet. */
  signOuts: string[];
  /** The employer whose deletion was sent and whose data is still on the device. */
  deleting: string | null;
}

/** What is left to do after a sign-out or a deletion. It outlives the sign-in and the app. */
export const useLeaving = createSecureStore<Leaving>(stored.leaving, { signOuts: [], deleting: null });
