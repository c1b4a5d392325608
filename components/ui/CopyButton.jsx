import * as Clipboard from 'expo-clipboard';

import { showToast } from '../../stores/toastStore';
import { Button } from './Button';

/**
 * Copies `text` to the clipboard. Other props go to Button.
 *
 * @param {{text: string, label: string, successMessage: string}} props
 */
export function CopyButton({ text, successMessage, ...buttonProps }) {
  async function copyText() {
    await Clipboard.setStringAsync(text);
    showToast(successMessage);
  }

  return <Button icon="content-copy" onPress={copyText} {...buttonProps} />;
}
