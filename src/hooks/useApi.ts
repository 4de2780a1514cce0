import { useCallback } from 'react';

import { useAppServices } from '../context/AppServicesContext';
import type { ApiClient } from '../services/api/apiClient';

/** The typed API client. Pass its calls to `unwrapResponse`. */
export function useApi(): ApiClient {
  return useAppServices().api;
}

/** Returns a function that turns a public API path, such as a product image's, into an absolute URL. */
export function useResolveApiUrl(): (path: string) => string {
  const { apiUrl } = useAppServices();
  return useCallback((path) => apiUrl + path, [apiUrl]);
}
