import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useAppServices } from '../context/AppServicesContext';
import { useSession } from '../context/SessionContext';
import { isApiError } from '../services/api/ApiError';
import type { Schema } from '../services/api/types';
import { unwrapResponse } from '../services/api/unwrapResponse';
import type { IssuedTokens } from '../services/session/tokens';
import { ME_QUERY_KEY } from './useMe';

/** Returns a function that awaits a request that gives the user a company, and then applies its tokens. */
function useEnterCompany(): (request: Promise<IssuedTokens>) => Promise<void> {
  const { api, tokens } = useAppServices();
  const { signIn } = useSession();

  // The company exists when an earlier request succeeded and its response was lost. A refresh returns its tokens.
  function recoverTokens(error: unknown): Promise<IssuedTokens> {
    const refreshToken = tokens.getTokens()?.refreshToken;
    if (!isApiError(error, 'company_exists') || !refreshToken) throw error;
    return unwrapResponse(api.POST('/auth/refresh', { body: { refreshToken } }));
  }

  return async (request) => signIn(await request.catch(recoverTokens));
}

export function useCreateCompany(): UseMutationResult<void, Error, Schema<'CompanyInput'>> {
  const { api } = useAppServices();
  const enterCompany = useEnterCompany();
  return useMutation({ mutationFn: (body) => enterCompany(unwrapResponse(api.POST('/companies', { body }))) });
}

function useInvalidateMe(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY });
}

export function useAcceptInvitation(id: string): UseMutationResult<void, Error, { userName: string }> {
  const { api } = useAppServices();
  const enterCompany = useEnterCompany();
  return useMutation({
    mutationFn: (body) =>
      enterCompany(unwrapResponse(api.POST('/invitations/{id}/accept', { params: { path: { id } }, body }))),
    onError: useInvalidateMe(),
  });
}

export function useDeclineInvitation(id: string): UseMutationResult<void, Error, void> {
  const { api } = useAppServices();
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/invitations/{id}/decline', { params: { path: { id } } })),
    onSettled: useInvalidateMe(),
  });
}

export function useResubmitCompany(): UseMutationResult<Schema<'Me'>, Error, Schema<'CompanyDetails'>> {
  const { api } = useAppServices();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.PUT('/me/company', { body })),
    onSettled: useInvalidateMe(),
  });
}
