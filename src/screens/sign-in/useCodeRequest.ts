import { SIGN_IN_RESEND_INTERVAL_S } from '@naqous/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ApiError } from '../../api/ApiError';
import { callApi } from '../../api/callApi';
import { useServices } from '../../platform/services';

const MS_PER_SECOND = 1_000;

export interface CodeRequest {
  isPending: boolean;
  error: ApiError | null;
  /** Seconds until the server sends another code. */
  remainingS: number;
  send(email: string, onSent: () => void): void;
  reset(): void;
}

/** The server refuses a request within the resend interval of the last code, which is still valid. */
function hasRecentCode({ body }: ApiError): boolean {
  return (body?.retryAfterS ?? Infinity) <= SIGN_IN_RESEND_INTERVAL_S;
}

export function useCodeRequest(): CodeRequest {
  const { api, clock } = useServices();
  const [deadlineMs, setDeadlineMs] = useState(0);
  const [remainingS, setRemainingS] = useState(0);

  function startCountdown(durationS: number): void {
    setDeadlineMs(clock.getNow().getTime() + durationS * MS_PER_SECOND);
    setRemainingS(durationS);
  }

  // Reads the clock, because timers stop while the user is in the mail app.
  const isCountingDown = remainingS > 0;
  useEffect(() => {
    if (!isCountingDown) {
      return;
    }
    const timer = setInterval(() => {
      const remainingMs = deadlineMs - clock.getNow().getTime();
      setRemainingS(Math.max(0, Math.ceil(remainingMs / MS_PER_SECOND)));
    }, MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [clock, deadlineMs, isCountingDown]);

  const { isPending, error, mutate, reset } = useMutation<
    unknown,
    ApiError,
    string
  >({
    mutationFn: email =>
      callApi(signal => api.POST('/auth/request', { body: { email }, signal })),
    onSuccess: () => startCountdown(SIGN_IN_RESEND_INTERVAL_S),
    onError: ({ body }) => startCountdown(body?.retryAfterS ?? 0),
  });

  return {
    isPending,
    error,
    remainingS,
    send: (email, onSent) =>
      mutate(email, {
        onSuccess: onSent,
        onError(failure) {
          if (hasRecentCode(failure)) {
            reset();
            onSent();
          }
        },
      }),
    reset,
  };
}
