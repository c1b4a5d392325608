import { useIsFocused } from 'expo-router';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { IsInSheetContext } from './Sheet';
import { Text } from './Text';

/**
 * A modal question, open while it is mounted and its screen is focused. `children`, such as a
 * field, appear above the buttons.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} [props.icon]
 * @param {boolean} [props.destructive]
 * @param {string} props.confirmLabel
 * @param {boolean} [props.confirmDisabled]
 * @param {string} [props.cancelLabel]
 * @param {boolean} [props.busy] Shows `busyLabel` and prevents cancelling.
 * @param {string} [props.busyLabel]
 * @param {() => void} props.onConfirm
 * @param {() => void} props.onCancel
 */
export function Dialog({
  title,
  message,
  icon,
  destructive,
  confirmLabel,
  confirmDisabled,
  cancelLabel = 'Cancel',
  busy,
  busyLabel,
  onConfirm,
  onCancel,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();

  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => !busy && onCancel()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.scrollContent,
            { paddingVertical: insets.top + spacing.lg },
          ]}
        >
          <Column
            testID="dialog"
            gap="xl"
            style={[
              styles.dialog,
              { backgroundColor: colors.surface1, borderColor: colors.faintBorder },
            ]}
          >
            <Column align="center">
              {icon && <IconTile icon={icon} tone={destructive ? 'error' : 'accent'} size={60} />}
              <Text role="heading" variant="heading" align="center">
                {title}
              </Text>
              {Boolean(message) && (
                <Text color="textSecondary" align="center">
                  {message}
                </Text>
              )}
            </Column>
            <IsInSheetContext value={false}>{children}</IsInSheetContext>
            <Column gap="xs">
              <Button
                label={confirmLabel}
                destructive={destructive}
                disabled={confirmDisabled}
                busy={busy}
                busyLabel={busyLabel}
                onPress={onConfirm}
              />
              <Button variant="text" label={cancelLabel} disabled={busy} onPress={onCancel} />
            </Column>
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    padding: spacing.xxl,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderRadius: radii.xxl,
    ...shadows.dialog,
  },
});
