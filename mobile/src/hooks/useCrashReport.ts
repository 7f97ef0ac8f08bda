import { useEffect } from 'react';
import { reportError } from '@/services/crash-reports';

export function useCrashReport(error: unknown): void {
  useEffect(() => reportError(error), [error]);
}
