import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import type { OrderLine } from './LineSummary';

const PREVIEW_LINE_COUNT = 5;

interface LinePreviewProps {
  lines: OrderLine[];
  renderLine: (line: OrderLine) => ReactElement;
  /** Opens a screen with a `LineList` of every line. */
  onSeeAll: () => void;
}

/** The first lines of a sub-order. It can have 200, which would push its totals out of reach. */
export function LinePreview({ lines, renderLine, onSeeAll }: LinePreviewProps): ReactElement {
  const { t } = useTranslation('orders');

  return (
    <>
      {lines.slice(0, PREVIEW_LINE_COUNT).map((line, index) => (
        <Fragment key={index}>{renderLine(line)}</Fragment>
      ))}
      {lines.length > PREVIEW_LINE_COUNT && (
        <Button
          variant="tinted"
          size="small"
          label={t('lines.seeAll', { lineCount: lines.length })}
          onPress={onSeeAll}
        />
      )}
    </>
  );
}
