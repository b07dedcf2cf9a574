import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A device with no motor refuses, which is no reason to stop anything. */
export function vibrate(strength: 'light' | 'firm'): void {
  const style = strength === 'light' ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Heavy;
  impactAsync(style).catch(() => undefined);
}
