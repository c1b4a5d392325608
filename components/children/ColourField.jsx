import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { CHILD_COLOURS, MIN_TARGET_SIZE, radii, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Field, Icon, Row, Touchable } from '../ui';

export function ColourField({ control }) {
  const { childColours } = useTheme();
  const { field } = useController({ control, name: 'colour' });

  return (
    <Field label="Colour">
      <Row wrap gap="none" role="radiogroup" style={styles.group}>
        {CHILD_COLOURS.map((colour) => {
          const { text, fill } = childColours[colour];
          const isSelected = colour === field.value;
          const swatchColors = { backgroundColor: fill, borderColor: isSelected ? text : fill };
          return (
            <Touchable
              key={colour}
              role="radio"
              aria-label={colour}
              aria-checked={isSelected}
              onPress={() => field.onChange(colour)}
              style={styles.target}
            >
              <View style={[styles.swatch, swatchColors]}>
                <Icon name={isSelected ? 'check-circle' : 'circle'} size={20} color={text} />
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { marginHorizontal: -spacing.xs },
  target: { width: '25%', height: MIN_TARGET_SIZE, padding: spacing.xs },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
