import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../constants';
import { Icon, Text, Touchable } from '../ui';
import { CardHeading } from './CardHeading';
import { RowCard } from './RowCard';

/**
 * Undated news; each headline opens its message. Renders nothing if there is none.
 *
 * @param {{news: import('../../api/today').Today['news']}} props
 */
export function NewsCard({ news }) {
  if (news.length === 0) return null;
  return (
    <RowCard>
      <CardHeading title="Also from school" icon="campaign" tone="neutral" />
      {news.map(({ sourceId, text }) => (
        <Touchable
          key={text}
          onPress={() => router.push(`/sources/${sourceId}`)}
          style={styles.row}
        >
          <Text style={styles.headline}>{text}</Text>
          <Icon name="chevron-right" size={20} />
        </Touchable>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  headline: { flex: 1, marginRight: spacing.sm },
});
