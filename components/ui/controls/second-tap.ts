import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

/** From one lift of the finger to the next. */
const DOUBLE_TAP_MS = 350;
/** Well under a control's size, so that quick taps on neighbours all count. */
const SAME_SPOT = 20;

type Tap = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

let first: Tap | undefined;

/**
 * Whether a press is the second half of a double tap. It is ignored: by then a sheet has closed
 * or a screen has opened, and the finger lands on something that nobody chose.
 * A screen reader's press has no place, and always counts.
 */
export function isSecondTap(event?: GestureResponderEvent): boolean {
  const { pageX = NaN, pageY = NaN, timestamp = NaN } = event?.nativeEvent ?? {};
  const isSecond =
    first !== undefined &&
    Math.abs(timestamp - first.timestamp) < DOUBLE_TAP_MS &&
    Math.hypot(pageX - first.pageX, pageY - first.pageY) < SAME_SPOT;
  first = isSecond ? undefined : { pageX, pageY, timestamp };
  return isSecond;
}
