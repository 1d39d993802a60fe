import { useState } from 'react';

/** Returns `[width, handleLayout]`; `width` is 0 until the view has been laid out. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  return [width, (event) => setWidth(event.nativeEvent.layout.width)];
}
