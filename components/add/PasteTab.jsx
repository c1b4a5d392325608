import * as Clipboard from 'expo-clipboard';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { confirmAction } from '../../stores/confirmationStore';
import { showToast } from '../../stores/toastStore';
import { countCharacters, formatNumber } from '../../utils/text';
import { Banner, Button, Column, Input, Row } from '../ui';
import { MAX_PASTE_LENGTH } from './limits';

/** The input has no `maxLength`, which would cut pasted text without saying so. */
export function PasteTab({ control, disabled }) {
  const { value: text, onChange } = useController({ control, name: 'paste' }).field;
  const characterCount = countCharacters(text);
  const counter = `${formatNumber(characterCount)} of ${formatNumber(MAX_PASTE_LENGTH)} characters`;
  const lengthError =
    characterCount > MAX_PASTE_LENGTH ? `Too long: ${counter}. Add it in parts.` : null;
  const windowHeight = useWindowDimensions().height;
  useAnnouncement(lengthError);

  async function appendClipboardText() {
    const clipboardText = await Clipboard.getStringAsync().catch(() => '');
    if (!clipboardText.trim()) showToast('Nothing to paste. Copy the message first.', 'info');
    else onChange(text.trim() ? `${text.trimEnd()}\n\n${clipboardText}` : clipboardText);
  }

  async function clearText() {
    const isConfirmed = await confirmAction({
      icon: 'backspace',
      title: 'Clear this text?',
      message: 'It hasn’t been added yet.',
      confirmLabel: 'Clear text',
      destructive: true,
    });
    if (isConfirmed) onChange('');
  }

  return (
    <Column>
      <Row wrap gap="xs" style={styles.actions}>
        <Button
          small
          variant="tonal"
          icon="content-paste"
          label="Paste from clipboard"
          disabled={disabled}
          onPress={appendClipboardText}
        />
        {text.length > 0 && (
          <Button small variant="text" label="Clear" disabled={disabled} onPress={clearText} />
        )}
      </Row>
      {/* Above the input, where neither the keyboard nor a small screen hides it. */}
      {lengthError && <Banner tone="error" message={lengthError} />}
      <Input
        multiline
        label="Message text"
        placeholder="A text from school, a class chat message, or a note of your own"
        value={text}
        onChangeText={onChange}
        readOnly={disabled}
        hint={counter}
        inputStyle={{ minHeight: windowHeight / 4 }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'space-between' },
});
