import { create } from 'zustand';

export const usePushOffer = create(() => ({ offered: false }));

/** Has Job detail offer notifications, unless the phone has already been asked. */
export function offerPushPermission(): void {
  usePushOffer.setState({ offered: true });
}

export function withdrawPushOffer(): void {
  usePushOffer.setState({ offered: false });
}
