import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { confirmDiscard } from '../../stores/confirmationStore';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

/** True inside a sheet, where inputs must report their focus to it. */
export const IsInSheetContext = createContext(false);

function OpenSheet({ title, onClose, hasUnsavedChanges = false, fullHeight = false, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  // Null after unmounting: the modal reports its dismissal only when the animation has ended.
  const latestPropsRef = useRef(null);

  useEffect(() => {
    latestPropsRef.current = { onClose, hasUnsavedChanges };
    return () => {
      latestPropsRef.current = null;
    };
  }, [onClose, hasUnsavedChanges]);

  const requestClose = useCallback(async () => {
    if (latestPropsRef.current?.hasUnsavedChanges && !(await confirmDiscard())) return;
    latestPropsRef.current?.onClose();
  }, []);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => {
      backSubscription.remove();
      modal.dismiss();
      Keyboard.dismiss();
    };
  }, [requestClose]);

  const renderBackdrop = useCallback(
    (props) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior="none"
        style={[props.style, { backgroundColor: colors.scrim }]}
      >
        <Pressable accessible={false} onPress={requestClose} style={styles.scrim} />
      </BottomSheetBackdrop>
    ),
    [colors.scrim, requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.xxl}
      snapPoints={fullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!fullHeight}
      enablePanDownToClose={!hasUnsavedChanges}
      keyboardBlurBehavior="restore"
      onDismiss={() => latestPropsRef.current?.onClose()}
      backdropComponent={renderBackdrop}
      backgroundStyle={[
        styles.background,
        { backgroundColor: colors.surface1, borderColor: colors.faintBorder },
      ]}
      handleIndicatorStyle={[styles.handle, { backgroundColor: colors.border }]}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          gap="lg"
          aria-modal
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
    </BottomSheetModal>
  );
}

/**
 * A scrollable, keyboard-safe bottom sheet. Its children are mounted only while it is visible.
 *
 * @param {object} props
 * @param {boolean} props.visible
 * @param {string} props.title
 * @param {() => void} props.onClose Called for the close button, the scrim, a drag and Android back.
 * @param {boolean} [props.hasUnsavedChanges] Asks before closing.
 * @param {boolean} [props.fullHeight] Fills the screen instead of fitting the content.
 */
export function Sheet({ visible, ...sheetProps }) {
  return visible ? <OpenSheet {...sheetProps} /> : null;
}

const styles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
    borderTopWidth: 1,
  },
  scrim: { flex: 1 },
  handle: { width: 40, height: 4 },
  content: { paddingHorizontal: spacing.xl },
  header: { justifyContent: 'space-between', marginRight: -spacing.md, marginBottom: -spacing.sm },
});
