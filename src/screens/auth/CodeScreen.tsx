import { formatPhone } from '@dhuri/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/form/FieldMessage';
import { Header } from '../../components/Header';
import { IconCircle } from '../../components/IconCircle';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TextButton } from '../../components/TextButton';
import { showToast } from '../../components/toast';
import { sizes, spacing } from '../../constants/theme';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useCountdown } from '../../hooks/useCountdown';
import {
  OTP_CHALLENGE_DRAFT_KEY,
  useDescribeOtpError,
  useRequestOtp,
  useVerifyOtp,
  type OtpChallenge,
  type OtpFailure,
} from '../../hooks/useOtp';
import { usePersistedDraft } from '../../hooks/usePersistedDraft';
import type { RouteProps } from '../../navigation/types';
import { isApiError } from '../../services/api/ApiError';
import { CodeInput } from './CodeInput';
import { CODE_LENGTH } from './extractCode';
import { ResendCodeButton } from './ResendCodeButton';

export function CodeScreen({ navigation, route }: RouteProps<'Code'>): ReactElement {
  const { phone, resendAtMs } = route.params;
  const { t } = useTranslation('auth');
  const { haptics } = useDeviceServices();
  const requestOtp = useRequestOtp();
  const verifyOtp = useVerifyOtp();
  const describeOtpError = useDescribeOtpError();
  const { saveDraft, clearDraft } = usePersistedDraft<OtpChallenge>(OTP_CHALLENGE_DRAFT_KEY);
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<OtpFailure | null>(null);
  const isLocked = useCountdown(failure?.lockedUntilMs ?? 0) > 0;
  const fieldError = failure?.lockedUntilMs === undefined ? failure?.message : undefined;

  useEffect(() => navigation.addListener('beforeRemove', clearDraft), [navigation, clearDraft]);

  function showError(error: Error): void {
    haptics.playError();
    setFailure(describeOtpError(error));
    // After a network or server failure the code may still be right.
    if (isApiError(error) && !error.isTransient) setCode('');
  }

  function verifyCode(typedCode: string): void {
    if (typedCode.length < CODE_LENGTH) setFailure({ message: t('code.incomplete') });
    else verifyOtp.mutate({ phone, code: typedCode }, { onError: showError });
  }

  function changeCode(typedCode: string): void {
    if (verifyOtp.isPending || typedCode === code) return;
    setCode(typedCode);
    setFailure(null);
    if (typedCode.length === CODE_LENGTH) verifyCode(typedCode);
  }

  function startChallenge(challenge: OtpChallenge): void {
    saveDraft(challenge);
    navigation.setParams(challenge);
    setCode('');
    setFailure(null);
    showToast({ message: t('code.resent') });
  }

  return (
    <Screen
      background="surface"
      header={<Header title={t('code.header')} />}
      footer={
        <Button
          label={t('code.submit')}
          isLoading={verifyOtp.isPending}
          isDisabled={isLocked}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <ScrollContent isPadded>
        <View style={styles.intro}>
          <IconCircle icon="chatbox-ellipses-outline" size={sizes.control} />
          <AppText role="heading" variant="title">
            {t('code.title')}
          </AppText>
          <View style={styles.recipient}>
            <AppText variant="small" color="textSecondary">
              {t('code.sentTo', { phone: formatPhone(phone) })}
            </AppText>
            <TextButton label={t('code.changeNumber')} onPress={navigation.goBack} />
          </View>
        </View>
        {isLocked && failure ? (
          <Notice tone="danger" icon="lock-closed" message={failure.message} />
        ) : (
          <>
            <CodeInput value={code} onChange={changeCode} isInvalid={fieldError !== undefined} />
            <FieldMessage error={fieldError} />
            <ResendCodeButton
              resendAtMs={resendAtMs}
              isSending={requestOtp.isPending}
              onPress={() => requestOtp.mutate(phone, { onSuccess: startChallenge, onError: showError })}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, paddingVertical: spacing.sm },
  recipient: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
