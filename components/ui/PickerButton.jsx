import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Field, getFieldBoxStyle } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A field that shows `valueText` and opens a picker when pressed.
 *
 * @param {{label: string, valueText?: string, placeholder: string, icon?: string, hint?: string,
 *   error?: string, onPress: () => void, onClear?: () => void}} props
 */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  hint,
  error,
  onPress,
  onClear,
  style,
}) {
  const { colors } = useTheme();
  const canClear = Boolean(onClear && valueText);

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View style={[getFieldBoxStyle(colors, { hasError: Boolean(error) }), styles.box]}>
        <Touchable
          aria-label={label}
          aria-valuetext={valueText || placeholder}
          accessibilityHint={error || hint}
          onPress={handlePress}
          style={styles.button}
        >
          {icon && <Icon name={icon} size={20} color="hint" />}
          <Text variant="bodyLarge" color={valueText ? 'text' : 'hint'} style={styles.value}>
            {valueText || placeholder}
          </Text>
          {!canClear && <Icon name="expand-more" color="hint" style={styles.chevron} />}
        </Touchable>
        {canClear && (
          <IconButton icon="close" label={`Clear ${label}`} color="hint" onPress={onClear} />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0 },
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
  chevron: { marginLeft: -spacing.sm, marginRight: spacing.md },
});
