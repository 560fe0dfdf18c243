import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Frame, Icon, Txt } from '../Kit';

const BEGINS = 14;
const DELETES = 80;
const FURTHEST = 128;

/** What a swipe uncovers. */
function Underside({ offset }) {
  const reveal = useAnimatedStyle(() => ({ opacity: Math.min(1, -offset.get() / DELETES) }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, reveal]}>
      <Frame tone="foe" style={styles.behind}>
        <Icon name="delete" color="danger" />
        <Txt kind="name">Delete</Txt>
      </Frame>
    </Animated.View>
  );
}

/** Dragging its child far enough to the left calls `onDelete`, which is to ask first. The child slides back. */
export function SwipeToDelete({ onSwiping, onDelete, children }) {
  const offset = useSharedValue(0);
  const [swiped, setSwiped] = useState(false);
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(-BEGINS)
        .failOffsetY([-BEGINS, BEGINS])
        .onStart(() => {
          'worklet';
          scheduleOnRN(setSwiped, true);
          scheduleOnRN(onSwiping, true);
        })
        .onUpdate(({ translationX }) => {
          'worklet';
          offset.set(Math.max(-FURTHEST, Math.min(0, translationX)));
        })
        .onEnd(({ translationX }, released) => {
          'worklet';
          if (released && translationX <= -DELETES) scheduleOnRN(onDelete);
          scheduleOnRN(onSwiping, false);
          offset.set(withTiming(0, { duration: 180 }));
        }),
    [offset, onSwiping, onDelete],
  );
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {swiped ? <Underside offset={offset} /> : null}
        <Animated.View style={slide}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  behind: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingRight: 18,
  },
});
