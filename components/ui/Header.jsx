import { StyleSheet } from 'react-native';

import { spacing } from '../../constants';
import { goBack } from '../../utils/navigation';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** The header does not scroll, so its text scales less than body text. */
const MAX_HEADER_SCALE = 1.5;

/**
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string} [props.backHref] Shows a back arrow, which leads here if there is no history.
 * @param {() => void} [props.onBack] Shows a back arrow with a custom action.
 * @param {import('react').ReactNode} [props.leading]
 * @param {import('react').ReactNode} [props.trailing]
 */
export function Header({ title, subtitle, backHref, onBack, leading, trailing }) {
  const hasBackButton = Boolean(backHref || onBack);

  return (
    <Row style={styles.header}>
      {hasBackButton && (
        <IconButton
          icon="arrow-back"
          label="Back"
          color="text"
          onPress={onBack ?? (() => goBack(backHref))}
          style={styles.backButton}
        />
      )}
      {leading}
      <Column flex gap="none">
        <Text
          role="heading"
          variant={hasBackButton ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_SCALE}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            variant={hasBackButton ? 'caption' : 'body'}
            weight="medium"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 72, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
});
