import { MINUTE_MS } from '@dhuri/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSession } from '../context/SessionContext';
import { isApiError } from '../services/api/ApiError';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';
import { useErrorMessage } from './useErrorMessage';
import { useFormatters } from './useFormatters';

/** A code that was sent and not yet verified. */
export interface OtpChallenge {
  phone: string;
  resendAtMs: number;
}

/** The challenge is saved as a draft, so that code entry survives process death while the user reads the SMS. */
export const OTP_CHALLENGE_DRAFT_KEY = 'otpChallenge';

interface OtpErrorDetails {
  retryAfterSeconds?: number;
  remainingTryCount?: number;
}

function getDetails(error: unknown): OtpErrorDetails {
  return (isApiError(error) && error.details) || {};
}

function addSecondsToNow(seconds = 0): number {
  return Date.now() + seconds * 1000;
}

export function useRequestOtp(): UseMutationResult<OtpChallenge, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: async (phone) => {
      try {
        const sent = await unwrapResponse(api.POST('/auth/otp/request', { body: { phone } }));
        return { phone, resendAtMs: addSecondsToNow(sent.resendAfterSeconds) };
      } catch (error) {
        // The code that was sent seconds ago is still valid.
        if (!isApiError(error, 'otp_resend_too_soon')) throw error;
        return { phone, resendAtMs: addSecondsToNow(getDetails(error).retryAfterSeconds) };
      }
    },
  });
}

export function useVerifyOtp(): UseMutationResult<void, Error, { phone: string; code: string }> {
  const api = useApi();
  const { signIn } = useSession();
  return useMutation({
    mutationFn: async (body) => signIn(await unwrapResponse(api.POST('/auth/otp/verify', { body }))),
  });
}

export interface OtpFailure {
  message: string;
  /** Set when too many wrong codes have locked the number. */
  lockedUntilMs?: number;
}

/** Returns a function that describes an error of the two mutations above. Call it when the error arrives. */
export function useDescribeOtpError(): (error: unknown) => OtpFailure {
  const { t } = useTranslation('auth');
  const { formatDateTime } = useFormatters();
  const getErrorMessage = useErrorMessage('auth');

  return (error) => {
    const { retryAfterSeconds, remainingTryCount = 0 } = getDetails(error);
    const retryAtMs = addSecondsToNow(retryAfterSeconds);
    // Rounded up, because the message shows no seconds.
    const time = formatDateTime(Math.ceil(retryAtMs / MINUTE_MS) * MINUTE_MS);

    if (isApiError(error, 'otp_locked')) return { message: t('errors.otp_locked', { time }), lockedUntilMs: retryAtMs };
    if (isApiError(error, 'otp_send_limit')) return { message: t('errors.otp_send_limit', { time }) };
    if (isApiError(error, 'otp_incorrect')) return { message: t('errors.otp_incorrect', { count: remainingTryCount }) };
    return { message: getErrorMessage(error) };
  };
}
