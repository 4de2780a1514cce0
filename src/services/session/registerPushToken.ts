import type { ApiClient } from '../api/apiClient';
import type { Schema } from '../api/types';
import { unwrapResponse } from '../api/unwrapResponse';
import type { PushService } from '../device/DeviceServices';

/** The server writes push notifications in `language`. Signing out removes the token together with its session. */
export async function registerPushToken(
  api: ApiClient,
  push: PushService,
  language: Schema<'Language'>,
): Promise<void> {
  const token = await push.getPushToken();
  if (token === null) return;
  await Promise.all([
    unwrapResponse(api.PUT('/me/push-token', { body: { token } })),
    unwrapResponse(api.PATCH('/me', { body: { language } })),
  ]);
}
