import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { spacing } from '../../constants/theme';
import { useCountdown } from '../../hooks/useCountdown';

interface ResendCodeButtonProps {
  resendAtMs: number;
  isSending: boolean;
  onPress: () => void;
}

/** A countdown that becomes the button at `resendAtMs`. */
export function ResendCodeButton({ resendAtMs, isSending, onPress }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const remainingSeconds = useCountdown(resendAtMs);

  if (remainingSeconds === 0) {
    return <Button variant="plain" icon="refresh" label={t('code.resend')} isLoading={isSending} onPress={onPress} />;
  }
  const time = `${Math.floor(remainingSeconds / 60)}:${String(remainingSeconds % 60).padStart(2, '0')}`;
  return (
    <AppText color="textSecondary" align="center" isTabular style={styles.countdown}>
      {t('code.resendIn', { time })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md },
});
