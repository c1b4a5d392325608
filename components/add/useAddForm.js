import { randomUUID } from 'expo-crypto';
import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { cacheSource, submitFiles, submitPaste } from '../../api/sources';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../stores/toastStore';
import { countCharacters } from '../../utils/text';
import { MAX_PASTE_LENGTH } from './limits';
import { usePhotoSelection } from './usePhotoSelection';

/** The form has one field per tab, so switching tabs keeps every input. */
const EMPTY_INPUTS = { paste: '', photo: [], pdf: [] };

function isInputComplete(kind, input) {
  if (kind !== 'paste') return input.length > 0;
  const characterCount = countCharacters(input);
  return characterCount > 0 && characterCount <= MAX_PASTE_LENGTH;
}

/**
 * The form of the Add screen. `submitForm` sends the input of the tab `kind` and opens its source.
 *
 * @param {keyof typeof EMPTY_INPUTS} kind
 */
export function useAddForm(kind) {
  const { appendFilePart } = useServices();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: EMPTY_INPUTS });
  const inputs = useWatch({ control: form.control });
  const photoSelection = usePhotoSelection(form.control);
  // Unchanged until a success, so that a retry after a lost response makes no second source.
  const [idempotencyKey, setIdempotencyKey] = useState(() => randomUUID());
  const [error, setError] = useState(null);

  // The cause of an error, such as an expired subscription, may be resolved on another screen.
  useFocusEffect(useCallback(() => () => setError(null), []));

  function sendInput(values) {
    Keyboard.dismiss();
    setError(null);
    return kind === 'paste'
      ? submitPaste({ text: values.paste, idempotencyKey })
      : submitFiles({ kind, files: values[kind], idempotencyKey }, appendFilePart);
  }

  function handleSuccess(source) {
    form.setValue(source.kind, EMPTY_INPUTS[source.kind]);
    setIdempotencyKey(randomUUID());
    cacheSource(source);
    if (navigation.isFocused()) router.push(`/sources/${source.id}`);
    else showToast('Added to your Inbox');
  }

  function handleError(submissionError) {
    setError(submissionError);
    const hasLostAccess = [401, 403].includes(submissionError.status);
    if (!hasLostAccess && !navigation.isFocused()) {
      showToast('Not added. It’s still on the Add tab.', 'error');
    }
  }

  const mutation = useApiMutation(sendInput, {
    form,
    onSuccess: handleSuccess,
    onError: handleError,
  });

  return {
    control: form.control,
    photoSelection,
    error,
    clearError: () => setError(null),
    isComplete: !photoSelection.isBusy && isInputComplete(kind, inputs[kind]),
    isSubmitting: mutation.isPending,
    submitForm: mutation.submitForm,
  };
}
