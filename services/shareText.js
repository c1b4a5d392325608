import { Share } from 'react-native';

/** Opens the system share sheet for `message`. */
export async function shareText(message) {
  await Share.share({ message });
}
