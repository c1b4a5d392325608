import { useState } from 'react';

import { Dialog } from '../components/ui';
import { fontFamilies, radii, spacing } from '../constants';
import { useTheme } from '../hooks/useTheme';

/** Browser stand-in for services/DateTimePicker, with the same props. */
export function PreviewDateTimePicker({ mode, title, initialValue, onConfirm, onCancel }) {
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(initialValue);

  return (
    <Dialog
      title={title}
      confirmLabel="Done"
      confirmDisabled={!value}
      onConfirm={() => onConfirm(value)}
      onCancel={onCancel}
    >
      <input
        type={mode}
        data-testid="date-time-picker"
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={{
          padding: spacing.md,
          border: `1.5px solid ${colors.fieldBorder}`,
          borderRadius: radii.md,
          font: `16px ${fontFamilies.regular}`,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </Dialog>
  );
}
