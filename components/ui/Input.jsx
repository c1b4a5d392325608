import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { fontFamilies, MAX_FONT_SCALE, spacing, textVariants } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Field, FIELD_PADDING, getFieldBoxStyle } from './Field';
import { Icon } from './Icon';
import { IsInSheetContext } from './Sheet';

/**
 * A labelled text input. In a form, use TextField.
 *
 * @param {object} props Other props go to TextInput.
 * @param {string} props.label
 * @param {boolean} [props.labelHidden] Gives `label` to screen readers only.
 * @param {string} [props.hint]
 * @param {string} [props.error]
 * @param {string} [props.icon]
 * @param {import('react').ReactNode} [props.trailing]
 * @param {import('react-native').TextStyle} [props.inputStyle]
 */
export function Input({
  label,
  labelHidden,
  hint,
  error,
  icon,
  trailing,
  onBlur,
  inputStyle,
  ...inputProps
}) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const NativeInput = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={labelHidden ? undefined : label} hint={hint} error={error}>
      <View style={getFieldBoxStyle(colors, { hasError: Boolean(error), isFocused })}>
        {icon && <Icon name={icon} size={20} color={isFocused ? 'accent' : 'hint'} />}
        <NativeInput
          aria-label={label}
          accessibilityHint={error || hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.hint}
          cursorColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            !trailing && styles.padded,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            inputStyle,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: 0,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.bodyLarge.fontSize,
  },
  padded: { paddingRight: FIELD_PADDING },
  multiline: { minHeight: 120, maxHeight: 280, textAlignVertical: 'top' },
});
