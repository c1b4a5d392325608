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
      <Row wrap gap="none" role="radiogroup">
        {CHILD_COLOURS.map((colour) => {
          const { text, fill } = childColours[colour];
          const isSelected = colour === field.value;
          return (
            <Touchable
              key={colour}
              role="radio"
              aria-label={colour}
              aria-checked={isSelected}
              onPress={() => field.onChange(colour)}
              style={styles.option}
            >
              <View style={[styles.ring, isSelected && { borderColor: fill }]}>
                <View style={[styles.swatch, { backgroundColor: fill }]}>
                  {isSelected && <Icon name="check" size={20} color={text} />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Two rows of four: eight 48 dp targets do not fit the width of a phone.
  option: { width: '25%' },
  ring: {
    height: MIN_TARGET_SIZE,
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
