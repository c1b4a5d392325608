import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, radii, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Input } from './Input';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_SEARCH_RESULT_COUNT = 50;

function filterOptions(options, searchText) {
  const terms = searchText.toLowerCase().split(/\s+/);
  return options.filter(({ label, value }) =>
    terms.every((term) => `${label} ${value}`.toLowerCase().includes(term)),
  );
}

function OptionList({ options, selectedValue, onSelect }) {
  const { text, fill } = useTheme().tones.accent;
  return (
    <View role="radiogroup">
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.option, isSelected && { backgroundColor: fill }]}
          >
            <Text
              variant={isSelected ? 'subheading' : 'bodyLarge'}
              color={isSelected ? text : 'text'}
            >
              {label}
            </Text>
            {isSelected && <Icon name="check" size={20} color={text} />}
          </Touchable>
        );
      })}
    </View>
  );
}

/** @param {{options: import('./Chip').Option[], value: any, onChange: (value: any) => void}} props */
export function SearchableOptionList({ options, value, onChange }) {
  const [searchText, setSearchText] = useState('');
  const matches = filterOptions(options, searchText);
  const hiddenCount = matches.length - MAX_SEARCH_RESULT_COUNT;

  return (
    <>
      <Input
        label="Search"
        labelHidden
        placeholder="Search"
        icon="search"
        autoCorrect={false}
        onChangeText={setSearchText}
      />
      <OptionList
        options={matches.slice(0, MAX_SEARCH_RESULT_COUNT)}
        selectedValue={value}
        onSelect={onChange}
      />
      {matches.length === 0 && (
        <Text color="hint" align="center">
          Nothing matches. Try another word.
        </Text>
      )}
      {hiddenCount > 0 && (
        <Text color="hint" align="center">
          Search to see {hiddenCount} more.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
});
