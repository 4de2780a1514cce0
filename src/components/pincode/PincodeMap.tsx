import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { radii } from '../../constants/theme';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import type { PincodeLocation } from '../../hooks/usePincode';

const MAP_HEIGHT = 132;

/** Shows the last known `location`, so that typing does not reload the map. It yields its height to the keyboard. */
export function PincodeMap({ location }: { location: PincodeLocation | null | undefined }): ReactElement | null {
  const { t } = useTranslation('home');
  const { Map } = useDeviceServices();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [shownLocation, setShownLocation] = useState(location);
  if (location !== undefined && location !== shownLocation) setShownLocation(location);

  if (!shownLocation || isKeyboardVisible) return null;
  return (
    <Map
      coordinates={{ latitude: shownLocation.lat, longitude: shownLocation.lng }}
      accessibilityLabel={t('pincode.map', { district: shownLocation.district })}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, borderRadius: radii.card, overflow: 'hidden' },
});
