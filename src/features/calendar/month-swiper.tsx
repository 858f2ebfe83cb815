import type { ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** The pan activates only if it travels this far sideways before `FAIL_OFFSET_Y` up or down. */
const ACTIVE_OFFSET_X = 16;
const FAIL_OFFSET_Y = 12;
const MIN_SWIPE_DISTANCE = 56;
/** A quick flick counts as the distance that it would cover in this time. */
const VELOCITY_PROJECTION_SECONDS = 0.1;
const DRAG_FRACTION = 0.4;
const SLIDE_IN_OFFSET = 48;
const SLIDE_DURATION_MS = 160;

interface MonthSwiperProps {
  /** `monthCount` is 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe: (monthCount: number) => void;
  children: ReactNode;
}

/** Handles horizontal swipes, and leaves vertical drags to the enclosing scroll view. */
export function MonthSwiper({ onSwipe, children }: MonthSwiperProps): ReactNode {
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVE_OFFSET_X, ACTIVE_OFFSET_X],
    failOffsetY: [-FAIL_OFFSET_Y, FAIL_OFFSET_Y],
    runOnJS: true,
    onUpdate: ({ translationX }) => offsetX.set(translationX * DRAG_FRACTION),
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      if (!canceled && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
        const monthCount = -Math.sign(distance);
        onSwipe(monthCount);
        offsetX.set(monthCount * SLIDE_IN_OFFSET);
      }
      offsetX.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View collapsable={false} style={animatedStyle}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
