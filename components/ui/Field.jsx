import { MIN_TARGET_SIZE, radii } from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Column } from './Layout';
import { Text } from './Text';

export const FIELD_PADDING = 14;

/** The bordered box that inputs and picker buttons share. */
export function getFieldBoxStyle(colors, { hasError, isFocused }) {
  const validBorderColor = isFocused ? colors.accent : colors.fieldBorder;
  return {
    minHeight: MIN_TARGET_SIZE + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: FIELD_PADDING,
    borderWidth: 1.5,
    borderRadius: radii.md,
    borderColor: hasError ? colors.error : validBorderColor,
    backgroundColor: colors.field,
  };
}

/**
 * A label above a control, and its `error` or `hint` below.
 *
 * @param {{label?: string, hint?: string, error?: string}} props
 */
export function Field({ label, hint, error, style, children }) {
  useAnnouncement(error);
  const note = error || hint;

  return (
    <Column gap="xs" style={style}>
      {Boolean(label) && (
        <Text variant="caption" weight="semibold" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {Boolean(note) && (
        <Text
          variant="caption"
          weight={error ? 'medium' : 'regular'}
          color={error ? 'error' : 'hint'}
        >
          {note}
        </Text>
      )}
    </Column>
  );
}
