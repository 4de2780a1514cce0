import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { useCopyText } from '../../hooks/useCopyText';
import type { CopyableValue } from './invoiceValues';

interface CopyButtonProps {
  value: CopyableValue;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function CopyButton({ value, style, children }: CopyButtonProps): ReactElement {
  const { t } = useTranslation('seller');
  const copyText = useCopyText();
  const { label, text, clipboardText = text } = value;

  return (
    <Touchable
      aria-label={t('values.copy', { label, text })}
      onPress={() => copyText(clipboardText, label)}
      style={style}
    >
      {children}
    </Touchable>
  );
}
