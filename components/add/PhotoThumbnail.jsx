import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { IconButton, Row, Text } from '../ui';

/** @param {{uri: string, pageNumber: number, disabled: boolean, onRemove: () => void}} props */
export function PhotoThumbnail({ uri, pageNumber, disabled, onRemove }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.surface2, borderColor: colors.border }]}>
      <Image
        alt={`Photo ${pageNumber}`}
        source={{ uri }}
        cachePolicy="none"
        contentFit="contain"
        style={styles.image}
      />
      <Row gap="none" style={styles.caption}>
        <Text variant="label">{pageNumber}</Text>
        <IconButton
          icon="close"
          label={`Remove photo ${pageNumber}`}
          disabled={disabled}
          onPress={onRemove}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: '31.4%', overflow: 'hidden', borderWidth: 1, borderRadius: radii.md },
  image: { width: '100%', aspectRatio: 0.85 },
  caption: { justifyContent: 'space-between', paddingLeft: spacing.md },
});
