import type { ClaimStatus } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { StatusPill } from '../StatusPill';

const TONES: Record<ClaimStatus, Tone> = { open: 'pending', resolved: 'success', rejected: 'danger' };

export function ClaimStatusPill({ status, hasDot }: { status: ClaimStatus; hasDot?: boolean }): ReactElement {
  const { t } = useTranslation('orders');
  return <StatusPill label={t(`claim.status.${status}`)} tone={TONES[status]} hasDot={hasDot} />;
}
