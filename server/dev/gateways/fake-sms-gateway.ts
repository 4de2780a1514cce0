import type { SmsGateway, SmsMessage } from '../../src/gateways/sms-gateway';

export interface FakeSmsGateway extends SmsGateway {
  messages: SmsMessage[];
  /** Without `phone`, returns the latest code sent to any number. */
  findLatestCode(phone?: string): { phone: string; code: string } | undefined;
}

export function createFakeSmsGateway(onSend?: (message: SmsMessage) => void): FakeSmsGateway {
  const messages: SmsMessage[] = [];
  return {
    messages,
    async send(message) {
      messages.push(message);
      onSend?.(message);
    },
    findLatestCode(phone) {
      return messages
        .flatMap((message) =>
          message.templateId === 'sign_in_code' ? [{ phone: message.phone, code: message.variables.code }] : [],
        )
        .findLast((message) => phone === undefined || message.phone === phone);
    },
  };
}
