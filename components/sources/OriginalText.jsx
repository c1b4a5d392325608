import { useState } from 'react';

import { Button, Card, Text } from '../ui';

const INITIAL_CHARACTER_COUNT = 700;
/** A source can hold 200,000 characters, which is too many to lay out at once. */
const CHARACTERS_PER_STEP = 10_000;

/** @param {{text: string, caption?: string}} props */
export function OriginalText({ text, caption }) {
  const [characterCount, setCharacterCount] = useState(INITIAL_CHARACTER_COUNT);
  // Cuts at whitespace, so that no amount or date appears in part.
  const whitespaceOffset = text.slice(characterCount).search(/\s/);
  const isTruncated = whitespaceOffset !== -1;
  const visibleText = isTruncated ? `${text.slice(0, characterCount + whitespaceOffset)} …` : text;

  return (
    <Card variant="filled">
      {caption && (
        <Text variant="overline" color="textSecondary">
          {caption}
        </Text>
      )}
      {visibleText.split(/\n\s*\n/).map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph.trim().replace(/\t+/g, '  ·  ')}
        </Text>
      ))}
      {isTruncated && (
        <Button
          small
          variant="text"
          icon="expand-more"
          label="Show more"
          onPress={() => setCharacterCount(characterCount + CHARACTERS_PER_STEP)}
        />
      )}
    </Card>
  );
}
