import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { colors, radii, spacing } from '../../src/constants/theme';
import type { DeviceServices } from '../../src/services/device/DeviceServices';
import { requestJson, storeTestLogin, type TestLogin, type TestLogins } from '../devServer';
import { DevButton, DevSheet } from '../DevSheet';
import { getDevApiUrl } from '../settings';
import { useLatestSms } from './useLatestSms';

interface DevPanelProps {
  device: DeviceServices;
  onSignedIn: () => void;
}

export function DevPanel({ device, onSignedIn }: DevPanelProps): ReactElement {
  const sms = useLatestSms(device);
  const [isOpen, setIsOpen] = useState(false);
  const [logins, setLogins] = useState<TestLogins>();
  const [errorMessage, setErrorMessage] = useState<string>();

  function openPanel(): void {
    setIsOpen(true);
    setErrorMessage(undefined);
    requestJson<TestLogins>('/dev/logins').then(setLogins, () =>
      setErrorMessage(`The dev server at ${getDevApiUrl()} is unreachable.`),
    );
  }

  function signIn({ phone }: TestLogin): void {
    storeTestLogin(device, phone).then(
      () => {
        setIsOpen(false);
        onSignedIn();
      },
      (error: Error) => setErrorMessage(error.message),
    );
  }

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open test logins"
        hitSlop={spacing.md}
        onPress={openPanel}
        style={styles.tab}
      >
        <AppText variant="captionStrong">{sms ? `SMS ${sms.code}` : 'Test'}</AppText>
      </Pressable>
    );
  }

  return (
    <DevSheet
      title="Test logins"
      description={
        sms
          ? `The latest SMS code is ${sms.code}, sent to ${sms.phone}.`
          : 'Choose a login, or sign up with any mobile number. Its SMS code appears here.'
      }
      errorMessage={errorMessage}
      onClose={() => setIsOpen(false)}
    >
      {logins?.items.map((login) => (
        <DevButton key={login.phone} label={login.label} detail={login.phone} onPress={() => signIn(login)} />
      ))}
      {logins && (
        <AppText selectable color="textSecondary">{`A new company can use the GSTIN ${logins.sampleGstin}.`}</AppText>
      )}
    </DevSheet>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '22%',
    right: 0,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.input,
    borderBottomLeftRadius: radii.input,
    backgroundColor: colors.accent,
  },
});
