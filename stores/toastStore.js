import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

/**
 * Shows `message` briefly and announces it to screen readers.
 *
 * @param {string} message
 * @param {'success' | 'error' | 'warning' | 'info'} [tone]
 */
export function showToast(message, tone = 'success') {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
