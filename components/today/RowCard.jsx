import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants';
import { Card, Separator } from '../ui';

/** A card whose children are rows with their own padding, divided by hairlines. */
export function RowCard({ style, children }) {
  return (
    <Card variant="hero" style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator inset={spacing.lg} style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: spacing.xs },
  separator: { marginRight: spacing.lg },
});
