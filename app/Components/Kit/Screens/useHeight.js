import { useState } from 'react';

/** A view's height, and the `onLayout` that measures it. */
export function useHeight() {
  const [height, setHeight] = useState(0);
  return [height, (event) => setHeight(event.nativeEvent.layout.height)];
}
