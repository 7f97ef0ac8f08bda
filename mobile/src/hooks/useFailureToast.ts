import type { RequestFailure } from '@/services/request-failure';
import { showToast } from '@/state/toast';
import { useText } from './useText';

/** Shows a failed call as a toast, with Retry when trying again can help. */
export function useFailureToast(): (failure: RequestFailure, retry: () => void) => void {
  const t = useText();
  return ({ message, isPassing }, retry) =>
    showToast(message, isPassing ? { label: t('common.retry'), onPress: retry } : undefined);
}
