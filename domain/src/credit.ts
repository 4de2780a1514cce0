export type CreditOption = 'hidden' | 'disabled' | 'enabled';

export function getCreditOption(account: { limitPaise: number; usedPaise: number }, totalPaise: number): CreditOption {
  if (account.limitPaise === 0) return 'hidden';
  return account.usedPaise + totalPaise <= account.limitPaise ? 'enabled' : 'disabled';
}
