import { useState } from 'react';

/** A view's height, and the `onLayout` that measures it. Nothing is drawn again if it has the height `expected`. */
export function useHeight(expected = 0) {
  const [height, setHeight] = useState(expected);
  return [height, (event) => setHeight(event.nativeEvent.layout.height)];
}
