import { reportUncaught, sendReport } from './device/crash-reporter';
import type { RequestFailure } from './request-failure';

/** Keeps an error's kind and where it was thrown. A message can quote a name, which no pattern would find. */
function scrub(thrown: unknown): Error {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error();
  const kind = /^[A-Za-z]+$/.test(name) ? name : 'Error';
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(kind), { stack: [`Error: ${kind}`, ...frames].join('\n') });
}

export function startCrashReports(): void {
  reportUncaught(scrub);
}

export function reportError(thrown: unknown): void {
  sendReport(scrub(thrown));
}

/** Reports the route and status of a call that broke. A refusal, such as a wrong code, is no fault. */
export function reportFailedCall(method: string, path: string, { status }: RequestFailure): void {
  if (status !== 0 && status < 500) return;
  const route = path.replace(/[^/]+/g, (part) => (/^[a-z-]+$/.test(part) ? part : ':id'));
  sendReport(new Error(`${method} ${route} failed: ${status || 'no answer'}`));
}
