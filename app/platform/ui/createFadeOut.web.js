import { StyleSheet, View } from 'react-native';

/** A browser has no native driver, so Animated would draw each frame in JavaScript. CSS needs none. */
export function createFadeOut({ ms, hold = 0, rise = 0 }) {
  const frames = {
    from: { transform: `translateY(${rise}px)` },
    [`${hold * 100}%`]: { opacity: 1 },
    to: { opacity: 0 },
  };
  const { passing } = StyleSheet.create({
    passing: { animationKeyframes: frames, animationDuration: `${ms}ms`, animationFillMode: 'both' },
  });
  return function FadeOut({ style, ...rest }) {
    return <View {...rest} style={[style, passing]} />;
  };
}
