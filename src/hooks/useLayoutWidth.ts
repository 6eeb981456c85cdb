import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width, which is 0 before its first layout, and its `onLayout` handler. */
export function useLayoutWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A covered screen can report a width of 0, which would collapse it until it is shown again.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return [width, handleLayout];
}
