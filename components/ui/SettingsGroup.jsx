import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column, Separator } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TILE_SIZE = 44;
const SEPARATOR_INSET = spacing.lg + TILE_SIZE + spacing.md;

/** A card of SettingsRow children with separators, under an optional `title`. */
export function SettingsGroup({ title, children }) {
  return (
    <Column gap="sm">
      {title && (
        <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator inset={SEPARATOR_INSET} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

/**
 * @param {object} props Other props go to View or Pressable.
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string} [props.icon]
 * @param {import('../../constants/colors').Tone} [props.tone] "error" also colours the title.
 * @param {import('react').ReactNode} [props.trailing] Replaces the chevron.
 * @param {import('react').ReactNode} [props.children] Shown below the subtitle.
 * @param {() => void} [props.onPress]
 */
export function SettingsRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  children,
  ...containerProps
}) {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;

  return (
    <Container style={styles.row} {...containerProps}>
      {icon && <IconTile icon={icon} tone={tone} size={TILE_SIZE} />}
      <Column flex gap="none">
        <Text variant="subheading" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" weight="regular" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      {trailing ?? (isPressable && <Icon name="chevron-right" color="hint" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, marginLeft: spacing.xs, fontSize: 12 },
  group: { padding: 0, gap: 0, borderRadius: radii.xl },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
});
