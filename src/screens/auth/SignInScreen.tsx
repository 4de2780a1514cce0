import { MINUTE_MS, parsePhone } from '@dhuri/domain';
import { FormikProvider, useFormik } from 'formik';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/form/FormFields';
import { Notice } from '../../components/Notice';
import { ScrollContent } from '../../components/ScrollContent';
import { colors, sizes, spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { OTP_CHALLENGE_DRAFT_KEY, useDescribeOtpError, useRequestOtp, type OtpChallenge } from '../../hooks/useOtp';
import { usePersistedDraft } from '../../hooks/usePersistedDraft';
import type { RouteProps } from '../../navigation/types';
import { phoneSchema } from '../../utils/fieldSchemas';
import { LegalConsent } from './LegalConsent';
import { SignInHero } from './SignInHero';

const COUNTRY_CODE = '+91';
/** After a restart, code entry resumes only while the code can still be valid. */
const RESUME_WINDOW_MS = 5 * MINUTE_MS;
/** Keeps the field's message and the button above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

const validationSchema = object({ phone: phoneSchema });

export function SignInScreen({ navigation }: RouteProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const { hasExpired } = useSession();
  const requestOtp = useRequestOtp();
  const describeOtpError = useDescribeOtpError();
  const { initialDraft: savedChallenge, saveDraft } = usePersistedDraft<OtpChallenge>(OTP_CHALLENGE_DRAFT_KEY);

  const form = useFormik({
    initialValues: { phone: savedChallenge?.phone.replace(COUNTRY_CODE, '') ?? '' },
    validationSchema,
    onSubmit: async ({ phone }, { setStatus }) => {
      setStatus(undefined);
      try {
        const challenge = await requestOtp.mutateAsync(parsePhone(phone) ?? phone);
        saveDraft(challenge);
        navigation.navigate('Code', challenge);
      } catch (error) {
        setStatus(describeOtpError(error).message);
      }
    },
  });

  // Validation messages are translated when they are created, and the language can change on this screen.
  const { validateForm } = form;
  useEffect(() => void validateForm(), [t, validateForm]);

  useEffect(() => {
    if (savedChallenge && Date.now() < savedChallenge.resendAtMs + RESUME_WINDOW_MS)
      navigation.navigate('Code', savedChallenge);
  }, [savedChallenge, navigation]);

  return (
    <ScrollContent bottomOffset={KEYBOARD_CLEARANCE} bounces={false} style={styles.screen}>
      <SignInHero />
      <View style={styles.form}>
        <AppText role="heading" variant="title">
          {t('signIn.title')}
        </AppText>
        {hasExpired && <Notice message={t('signIn.expired')} />}
        <FormikProvider value={form}>
          <FormTextField
            name="phone"
            label={t('signIn.phone')}
            prefix={
              <View style={styles.countryCode}>
                <AppText variant="button">{COUNTRY_CODE}</AppText>
              </View>
            }
            inputMode="tel"
            autoComplete="tel"
            returnKeyType="send"
            onSubmitEditing={form.submitForm}
          />
        </FormikProvider>
        {form.status && <Notice tone="danger" message={form.status} />}
        <Button label={t('signIn.submit')} isLoading={form.isSubmitting} onPress={form.submitForm} />
        <LegalConsent />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.surface },
  form: { paddingHorizontal: spacing.xl, paddingTop: spacing.xl, gap: spacing.lg },
  countryCode: { paddingRight: spacing.sm, borderRightWidth: sizes.border, borderRightColor: colors.hairline },
});
