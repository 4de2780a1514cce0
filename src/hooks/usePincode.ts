import { parsePincode } from '@dhuri/domain';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { isApiError } from '../services/api/ApiError';
import type { Schema } from '../services/api/types';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';

export type PincodeLocation = Schema<'PincodeLocation'>;
type DetectionFailure = 'denied' | 'blocked' | 'unavailable' | 'notFound';
type Detection = { pincode: string; failure?: never } | { pincode?: never; failure: DetectionFailure };

function getPincodeQueryKey(pincode: string | null) {
  return ['pincodes', pincode] as const;
}

function ignoreNotFound(error: unknown): null {
  if (isApiError(error, 'not_found')) return null;
  throw error;
}

/** Looks up `text` once it is a well-formed pin code. The data is null for a pin code that the table does not list. */
export function usePincodeDetails(text: string): UseQueryResult<PincodeLocation | null> {
  const api = useApi();
  const pincode = parsePincode(text);

  return useQuery({
    queryKey: getPincodeQueryKey(pincode),
    queryFn: pincode
      ? ({ signal }) =>
          unwrapResponse(api.GET('/pincodes/{pincode}', { params: { path: { pincode } }, signal })).catch(
            ignoreNotFound,
          )
      : skipToken,
    staleTime: Infinity,
  });
}

/** Finds the pin code nearest to the phone, asking for the location permission if needed. */
export function useDetectPincode(): UseMutationResult<Detection, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { location } = useDeviceServices();

  return useMutation({
    mutationFn: async (): Promise<Detection> => {
      const position = await location.getCurrentPosition();
      if (position.status !== 'granted') return { failure: position.status };

      const query = { lat: position.coordinates.latitude, lng: position.coordinates.longitude };
      const nearest = await unwrapResponse(api.GET('/nearest-pincode', { params: { query } })).catch(ignoreNotFound);
      if (!nearest) return { failure: 'notFound' };
      queryClient.setQueryData(getPincodeQueryKey(nearest.pincode), nearest);
      return { pincode: nearest.pincode };
    },
  });
}
