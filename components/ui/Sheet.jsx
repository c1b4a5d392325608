import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { createContext, useEffect, useId } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, radii, spacing } from '../../constants';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useTheme } from '../../hooks/useTheme';
import { confirmDiscard } from '../../stores/confirmationStore';
import { registerOpenSheet, useSheetStore } from '../../stores/sheetStore';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

/** True inside a sheet, where inputs must report their focus to it. */
export const IsInSheetContext = createContext(false);

function VisibleSheet({ title, onClose, hasUnsavedChanges, fullHeight = false, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetId = useId();
  const isTopmost = useSheetStore(({ sheetIds }) => sheetIds.at(-1) === sheetId);

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  useAndroidBack(requestClose);

  useEffect(() => {
    Keyboard.dismiss();
    return registerOpenSheet(sheetId);
  }, [sheetId]);

  // The portal draws the sheet above the tab bar and removes it when this component unmounts.
  return (
    <Portal>
      <Animated.View
        key={sheetId}
        aria-hidden={!isTopmost}
        exiting={FadeOut.duration(durations.short)}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View entering={FadeIn.duration(durations.medium)} style={styles.flex}>
          <Pressable
            accessible={false}
            onPress={requestClose}
            style={[styles.flex, { backgroundColor: colors.scrim }]}
          />
        </Animated.View>
        <BottomSheet
          accessible={false}
          topInset={insets.top + spacing.xxl}
          snapPoints={fullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          enableDynamicSizing={!fullHeight}
          enablePanDownToClose={!hasUnsavedChanges}
          keyboardBlurBehavior="restore"
          onClose={onClose}
          backgroundStyle={[
            styles.background,
            { backgroundColor: colors.surface1, borderColor: colors.faintBorder },
          ]}
          handleIndicatorStyle={[styles.handle, { backgroundColor: colors.border }]}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Column
              gap="lg"
              onAccessibilityEscape={requestClose}
              style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
            >
              <Row style={styles.header}>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                <IconButton icon="close" label="Close" onPress={requestClose} />
              </Row>
              <IsInSheetContext value>{children}</IsInSheetContext>
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

/**
 * A scrollable, keyboard-safe bottom sheet, open while mounted. While another screen covers its
 * own, `children` are unmounted, so the state of a form belongs in the caller.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {() => void} props.onClose Called for the close button, the scrim, a drag and Android back.
 * @param {boolean} [props.hasUnsavedChanges] Asks before the sheet or its screen closes.
 * @param {boolean} [props.fullHeight] Fills the screen instead of fitting the content.
 */
export function Sheet({ hasUnsavedChanges = false, ...sheetProps }) {
  const isScreenFocused = useIsFocused();
  useDiscardGuard(hasUnsavedChanges);
  return isScreenFocused && <VisibleSheet hasUnsavedChanges={hasUnsavedChanges} {...sheetProps} />;
}

const styles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
    borderTopWidth: 1,
  },
  flex: { flex: 1 },
  handle: { width: 40, height: 4 },
  content: { paddingHorizontal: spacing.xl },
  header: { justifyContent: 'space-between', marginRight: -spacing.md, marginBottom: -spacing.sm },
});
