import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

/** Makes a view that, over `ms`, comes up by `rise` points and fades away after the `hold` share of that time. */
export const createFadeOut = ({ ms, hold = 0, rise = 0 }) =>
  function FadeOut({ style, ...rest }) {
    const [progress] = useState(() => new Animated.Value(0));
    useEffect(() => {
      const passing = Animated.timing(progress, { toValue: 1, duration: ms, useNativeDriver: true });
      passing.start();
      return () => passing.stop();
    }, [progress]);
    const opacity = progress.interpolate({
      inputRange: [hold, 1],
      outputRange: [1, 0],
      extrapolate: 'clamp',
    });
    const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] });
    return <Animated.View {...rest} style={[style, { opacity, transform: [{ translateY }] }]} />;
  };
