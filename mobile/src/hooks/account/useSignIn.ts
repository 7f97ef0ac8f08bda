import { LIMITS } from '@hiring/domain/limits';
import { problemText } from '@hiring/domain/messages';
import { readMobile } from '@hiring/domain/phone';
import { useRef, useState } from 'react';
import { useLanguage } from '@/hooks/useText';
import { requestCode, verifyCode } from '@/services/auth.service';
import type { RequestFailure } from '@/services/request-failure';
import { awaitCode, useSentCode, type SentCode } from '@/state/sent-code';
import { startSession } from '@/state/session';

export interface SignIn {
  /** Null while the number is still being asked for. */
  sent: SentCode | null;
  busy: boolean;
  /** `retry` is there when the same attempt may yet succeed. */
  error: { message: string; retry?: () => void } | null;
  sendCode(typed: string): void;
  checkCode(code: string, onRefused: () => void): void;
  clearError(): void;
  changeNumber(): void;
}

/** Plain state, not a query, so that the first screen loads without the query library. */
export function useSignIn(): SignIn {
  const language = useLanguage();
  const { sent } = useSentCode();
  const [error, setError] = useState<SignIn['error']>(null);
  const [busy, setBusy] = useState(false);
  // Autofill can deliver a code twice before the next render.
  const running = useRef(false);

  async function attempt(work: () => Promise<void>, onRefused?: () => void): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      await work();
    } catch (thrown) {
      const { status, fields, message } = thrown as RequestFailure;
      const canRetry = status === 0 || status >= 500;
      setError({
        message: fields?.phone ?? fields?.code ?? message,
        retry: canRetry ? () => void attempt(work, onRefused) : undefined,
      });
      if (!canRetry) onRefused?.();
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  function sendCode(typed: string): void {
    const { value: phone, problem } = readMobile(typed);
    if (problem) return setError({ message: problemText(problem, language) });
    void attempt(async () => {
      const wait = await requestCode(phone).then(
        () => LIMITS.resendSeconds,
        (failure: RequestFailure) => {
          // A code is already on its way, perhaps from a request whose reply was lost.
          if (failure.code === 'resend_too_soon') return failure.retryAfterSeconds ?? LIMITS.resendSeconds;
          throw failure;
        },
      );
      const now = Date.now();
      awaitCode({ phone, resendAt: now + wait * 1000, expiresAt: now + LIMITS.codeSeconds * 1000 });
    });
  }

  return {
    sent,
    busy,
    error,
    sendCode,
    checkCode(code, onRefused) {
      if (!sent) return;
      void attempt(async () => {
        startSession(await verifyCode(sent.phone, code));
        awaitCode(null);
      }, onRefused);
    },
    clearError: () => setError(null),
    changeNumber() {
      awaitCode(null);
      setError(null);
    },
  };
}
