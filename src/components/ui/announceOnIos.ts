import { AccessibilityInfo, Platform } from 'react-native';

/** Stands in for `aria-live`, which only Android implements. */
export function announceOnIos(message: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
