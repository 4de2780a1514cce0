import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ProductImage } from '../../../components/ProductImage';
import { colors } from '../../../constants/theme';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

interface ZoomableImageProps {
  url: string | undefined;
  label: string;
  /** Receives 1 for the next image and -1 for the previous one, while the image is not zoomed. */
  onSwipe: (step: number) => void;
}

export function ZoomableImage({ url, label, onSwipe }: ZoomableImageProps): ReactElement {
  const { width } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function limitOffset(offset: number, currentScale: number): number {
    'worklet';
    const maxOffset = (width * (currentScale - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
  );

  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      offsetX.set(limitOffset(offsetX.get() + changeX, scale.get()));
      offsetY.set(limitOffset(offsetY.get() + changeY, scale.get()));
    })
    .onEnd(({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)));

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: limitOffset(offsetX.get(), scale.get()) },
      { translateY: limitOffset(offsetY.get(), scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.viewport}>
        <Animated.View style={transformStyle}>
          <ProductImage url={url} size={width} label={label} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.imageFill,
  },
});
