/** Indian SMS rules allow only registered templates, so a message is a template id and its variables. */
export type SmsMessage =
  | { phone: string; templateId: 'sign_in_code'; variables: { code: string } }
  | { phone: string; templateId: 'team_invitation'; variables: { companyName: string } };

export interface SmsGateway {
  send(message: SmsMessage): Promise<void>;
}
