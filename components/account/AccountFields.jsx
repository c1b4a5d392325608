// Fields that several forms share. Each passes its other props to TextField.
import { StyleSheet } from 'react-native';

import fieldLimits from '../../api/fieldLimits.json';
import { fontFamilies, textVariants } from '../../constants';
import { createLengthRules } from '../../utils/fieldRules';
import { PasswordField, TextField } from '../ui';

export function DisplayNameField(props) {
  return (
    <TextField
      name="displayName"
      label="Your name"
      icon="person-outline"
      hint="Shown beside the tasks you tick."
      rules={createLengthRules(fieldLimits.Profile.displayName, 'Enter your name.')}
      autoCapitalize="words"
      autoComplete="given-name"
      {...props}
    />
  );
}

export function EmailField(props) {
  return (
    <TextField
      name="email"
      label="Email"
      icon="alternate-email"
      keyboardType="email-address"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordField(props) {
  const limits = fieldLimits.SignUp.password;

  return (
    <PasswordField
      hint={`At least ${limits.minLength} characters.`}
      rules={createLengthRules(limits, 'Choose a password.')}
      autoComplete="new-password"
      {...props}
    />
  );
}

export function CodeField(props) {
  return <TextField name="code" autoCorrect={false} inputStyle={styles.code} {...props} />;
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fontFamilies.bold,
    fontSize: textVariants.title.fontSize,
    letterSpacing: 4,
    textAlign: 'center',
  },
});
