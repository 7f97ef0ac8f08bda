import { create } from 'zustand';

export const usePushOffer = create<{ jobId: string | null }>(() => ({ jobId: null }));

/** Has that job's screen offer notifications, unless the phone has already been asked. */
export function offerPushPermission(jobId: string): void {
  usePushOffer.setState({ jobId });
}

export function withdrawPushOffer(jobId: string): void {
  if (usePushOffer.getState().jobId === jobId) usePushOffer.setState({ jobId: null });
}
