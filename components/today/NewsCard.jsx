import { router } from 'expo-router';

import { CardHeading } from './CardHeading';
import { RowCard } from './RowCard';
import { TextRow } from './TextRow';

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
        <TextRow
          key={sourceId + text}
          text={text}
          onPress={() => router.push(`/sources/${sourceId}`)}
        />
      ))}
    </RowCard>
  );
}
