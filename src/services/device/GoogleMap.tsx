import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { colors } from '../../constants/theme';
import type { MapProps } from './DeviceServices';

// About 3 km, the size of an urban pin code area.
const REGION_SPAN_DEGREES = 0.03;

/** The map only confirms a position. It ignores touches, so the sheet or form around it keeps scrolling. */
export default function GoogleMap({ coordinates, accessibilityLabel, style }: MapProps): ReactElement {
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={[styles.frame, style]}>
      <MapView
        provider={PROVIDER_GOOGLE}
        liteMode
        toolbarEnabled={false}
        region={{ ...coordinates, latitudeDelta: REGION_SPAN_DEGREES, longitudeDelta: REGION_SPAN_DEGREES }}
        style={StyleSheet.absoluteFill}
      >
        <Marker coordinate={coordinates} pinColor={colors.primary} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none', backgroundColor: colors.imageFill },
});
