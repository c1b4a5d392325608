import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getSourceFileRequest } from '../../api/sources';
import { spacing } from '../../constants';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Column, Icon, Text } from '../ui';

function RemoteImage({ sourceId, page, style, ...imageProps }) {
  const [hasFailed, setHasFailed] = useState(false);
  const imageSource = useMemo(() => {
    const { url, headers } = getSourceFileRequest(sourceId, page.id);
    return { uri: url, headers };
  }, [sourceId, page.id]);

  if (hasFailed) {
    return (
      <Column align="center" gap="xs" style={[styles.failure, style]}>
        <Icon name="image-not-supported" color="hint" />
        <Text variant="caption" color="hint" align="center">
          Couldn’t load
        </Text>
      </Column>
    );
  }
  return (
    <Image
      alt={page.label}
      source={imageSource}
      // A disk cache would outlive the session.
      cachePolicy="memory"
      contentFit="contain"
      onError={() => setHasFailed(true)}
      style={style}
      {...imageProps}
    />
  );
}

/**
 * One photo or PDF page of a source. Loads again when the connection returns.
 *
 * @param {{sourceId: string, page: import('./sourcePages').SourcePage}} props Other props go to
 *   expo-image.
 */
export function PageImage(props) {
  const isOffline = useIsOffline();
  return <RemoteImage key={isOffline} {...props} />;
}

const styles = StyleSheet.create({
  failure: { justifyContent: 'center', padding: spacing.sm },
});
