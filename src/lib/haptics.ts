import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Plays a light impact. Devices without a haptic engine reject, which is ignored. */
export function playConfirmHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
