import { AccessibilityInfo } from 'react-native';

let reduced = false;
const follow = (value) => {
  reduced = value;
};
AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);

export const motionIsReduced = () => reduced;
