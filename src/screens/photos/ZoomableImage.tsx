import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;
const MIN_SWIPE_DISTANCE = 80;

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** Called with 1 or -1 after a horizontal swipe on the unzoomed image. */
  onSwipe(indexOffset: number): void;
}

export function ZoomableImage({ uri, label, onSwipe }: ZoomableImageProps): ReactNode {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function transformImage(scaleFactor: number, changeX = 0, changeY = 0): void {
    const newScale = clamp(scale.get() * scaleFactor, 1, MAX_SCALE);
    const maxX = ((newScale - 1) * size.width) / 2;
    const maxY = ((newScale - 1) * size.height) / 2;
    const { x, y } = offset.get();
    scale.set(newScale);
    offset.set({ x: clamp(x + changeX, -maxX, maxX), y: clamp(y + changeY, -maxY, maxY) });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange((event) => transformImage(event.scaleChange)),
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onChange((event) => transformImage(1, event.changeX, event.changeY))
      .onEnd(({ translationX }, isCompleted) => {
        const isSwipe = scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE;
        if (isCompleted && isSwipe) onSwipe(-Math.sign(translationX));
      }),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .onEnd(() => transformImage(scale.get() === 1 ? DOUBLE_TAP_SCALE : 1 / MAX_SCALE)),
  );
  const imageStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent: { layout } }) => setSize(layout)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, imageStyle]}>
          <Image
            source={{ uri }}
            accessible
            role="img"
            aria-label={label}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
