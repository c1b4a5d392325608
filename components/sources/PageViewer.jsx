import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Header, IconButton, Row, Text } from '../ui';
import { PageImage } from './PageImage';

const MAX_ZOOM_SCALE = 4;

function ZoomablePage({ sourceId, page }) {
  const [frame, setFrame] = useState(null);
  return (
    <View style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      {frame && (
        <ResumableZoom key={page.id} extendGestures maxScale={MAX_ZOOM_SCALE}>
          <PageImage
            sourceId={sourceId}
            page={page}
            allowDownscaling={false}
            style={fitContainer(page.aspectRatio, frame)}
          />
        </ResumableZoom>
      )}
    </View>
  );
}

/**
 * Shows `pages[index]` full screen, with pinch and double-tap zoom.
 *
 * @param {{sourceId: string, pages: import('./sourcePages').SourcePage[], index: number,
 *   onIndexChange: (index: number) => void, onClose: () => void}} props
 */
export function PageViewer({ sourceId, pages, index, onIndexChange, onClose }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  const rootStyle = {
    flex: 1,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    backgroundColor: colors.surface3,
  };

  return (
    <Modal
      visible={isScreenFocused}
      statusBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={rootStyle}>
        <Header
          title={pages[index].label}
          subtitle="Pinch or double-tap to zoom"
          onBack={onClose}
        />
        <ZoomablePage sourceId={sourceId} page={pages[index]} />
        {pages.length > 1 && (
          <Row style={styles.pager}>
            <IconButton
              filled
              icon="chevron-left"
              label="Previous page"
              disabled={index === 0}
              onPress={() => onIndexChange(index - 1)}
            />
            <Text variant="label">
              {index + 1} of {pages.length}
            </Text>
            <IconButton
              filled
              icon="chevron-right"
              label="Next page"
              disabled={index === pages.length - 1}
              onPress={() => onIndexChange(index + 1)}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  pager: { justifyContent: 'space-between', padding: spacing.lg },
});
