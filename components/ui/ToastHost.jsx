import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, radii, shadows, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { hideToast, useToastStore } from '../../stores/toastStore';
import { TONE_ICONS } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const SUCCESS_DURATION_MS = 3000;
const NOTICE_DURATION_MS = 6000;

/** Renders the toast that `showToast` requested. Touches pass through to the header beneath. */
export function ToastHost() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      hideToast,
      toast.tone === 'success' ? SUCCESS_DURATION_MS : NOTICE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeInUp.duration(durations.medium)}
      exiting={FadeOut.duration(durations.short)}
      style={[
        styles.toast,
        {
          top: insets.top + spacing.sm,
          backgroundColor: colors.raisedSurface,
          borderColor: colors.border,
        },
      ]}
    >
      <IconTile icon={TONE_ICONS[toast.tone]} tone={toast.tone} size={32} />
      <Text weight="medium">{toast.message}</Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.lg,
    pointerEvents: 'none',
    ...shadows.dialog,
  },
});
