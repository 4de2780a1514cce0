import type { PushGateway, PushPayload } from '../../src/gateways/push-gateway';

export interface FakePushGateway extends PushGateway {
  registeredTokens: string[];
  messages: { userId: string; payload: PushPayload }[];
}

export function createFakePushGateway(): FakePushGateway {
  const gateway: FakePushGateway = {
    registeredTokens: [],
    messages: [],
    async register(token) {
      gateway.registeredTokens.push(token);
    },
    async send(userId, payload) {
      gateway.messages.push({ userId, payload });
    },
  };
  return gateway;
}
