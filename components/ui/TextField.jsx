import { useState } from 'react';
import { useController } from 'react-hook-form';

import { IconButton } from './IconButton';
import { Input } from './Input';

/**
 * @typedef {object} FormFieldProps
 * @property {import('react-hook-form').Control} control
 * @property {string} name
 * @property {import('react-hook-form').RegisterOptions} [rules]
 * @property {string} label
 * @property {string} [hint]
 */

/**
 * An Input bound to a react-hook-form field. Other props go to Input.
 *
 * @param {FormFieldProps} props
 */
export function TextField({ control, name, rules, ...inputProps }) {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Input
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
}

/**
 * A TextField with hidden text and a button that reveals it.
 *
 * @param {FormFieldProps} props
 */
export function PasswordField(props) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      icon="lock-outline"
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? 'visibility-off' : 'visibility'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          color="hint"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
