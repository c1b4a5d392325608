import { BackHandler, TextInput } from 'react-native';

const MAX_CLICK_DISTANCE = 20;

/** A phone cancels a press once a swipe begins; a browser sends a click when the mouse is released. */
function suppressClickAfterDrag() {
  let startX = 0;
  document.addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  document.addEventListener(
    'click',
    (event) => {
      const isDrag = Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE;
      if (event.pointerType === 'mouse' && isDrag) event.stopPropagation();
    },
    { capture: true },
  );
}

/** Fields draw their own focus border; phones have no focus ring. */
function hideFocusRing() {
  const style = document.createElement('style');
  style.textContent = 'input, textarea { outline: none; }';
  document.head.append(style);
}

/** Makes the browser behave like a phone where the app relies on that. */
export function installPreviewPolyfills() {
  // BottomSheetTextInput calls currentlyFocusedInput, which react-native-web lacks.
  TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField;
  // react-native-web logs an error for each BackHandler listener.
  BackHandler.addEventListener = () => ({ remove() {} });
  suppressClickAfterDrag();
  hideFocusRing();
}
