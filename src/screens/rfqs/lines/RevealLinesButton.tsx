import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { RevealedLines } from './useRevealedLines';

export function RevealLinesButton({ lines }: { lines: RevealedLines }): ReactElement {
  const { t } = useTranslation('rfqs');
  const label = t('showMoreItems', { hiddenCount: lines.hiddenCount });
  return <Button variant="plain" size="small" icon="chevron-down" label={label} onPress={lines.revealMore} />;
}
