import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Icon, Row, Text, Touchable } from '../ui';
import { PageImage } from './PageImage';
import { PageViewer } from './PageViewer';

/** @param {{sourceId: string, pages: import('./sourcePages').SourcePage[]}} props */
export function PageGallery({ sourceId, pages }) {
  const { colors } = useTheme();
  const [openIndex, setOpenIndex] = useState(null);

  function renderPage({ item: page, index }) {
    return (
      <Touchable
        aria-label={`View ${page.label}`}
        onPress={() => setOpenIndex(index)}
        style={[styles.tile, { backgroundColor: colors.surface2, borderColor: colors.border }]}
      >
        <PageImage sourceId={sourceId} page={page} style={styles.image} />
        <Row gap="xs" style={styles.caption}>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {page.label}
          </Text>
          <Icon name="zoom-in" size={18} />
        </Row>
      </Touchable>
    );
  }

  return (
    <>
      <FlatList
        horizontal
        data={pages}
        renderItem={renderPage}
        initialNumToRender={3}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
      {pages[openIndex] && (
        <PageViewer
          sourceId={sourceId}
          pages={pages}
          index={openIndex}
          onIndexChange={setOpenIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  listContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
  tile: { width: 156, overflow: 'hidden', borderWidth: 1, borderRadius: radii.md },
  image: { height: 190 },
  caption: { justifyContent: 'space-between', padding: spacing.sm },
});
