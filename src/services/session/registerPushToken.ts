import type { ApiClient } from '../api/apiClient';
import { unwrapResponse } from '../api/unwrapResponse';
import type { PushService } from '../device/DeviceServices';

/** The server stores the token with the session, so signing out removes it. */
export async function registerPushToken(api: ApiClient, push: PushService): Promise<void> {
  const token = await push.getPushToken();
  if (token !== null) await unwrapResponse(api.PUT('/me/push-token', { body: { token } }));
}
