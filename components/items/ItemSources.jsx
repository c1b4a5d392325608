import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants';
import { useFamilyDate } from '../../hooks/useFamilyDate';
import { formatRelativeDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { SOURCE_KINDS } from '../sources/sourceLabels';
import { SettingsGroup, SettingsRow } from '../ui';
import { Excerpt } from './Excerpt';

/**
 * The messages that mention an item, each with its sentence.
 *
 * @param {{sources: import('../../api/items').Item['sources']}} props
 */
export function ItemSources({ sources }) {
  const today = useFamilyDate();
  return (
    <SettingsGroup title="Where this came from">
      {sources.map(({ id, kind, subject, receivedDate, sourceExcerpt }) => (
        <View key={id}>
          <SettingsRow
            icon={SOURCE_KINDS[kind].icon}
            title={SOURCE_KINDS[kind].label}
            subtitle={joinDetails([formatRelativeDate(receivedDate, today), subject])}
            onPress={() => router.push(`/sources/${id}`)}
          />
          {Boolean(sourceExcerpt) && (
            <View style={styles.excerpt}>
              <Excerpt text={sourceExcerpt} />
            </View>
          )}
        </View>
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({ excerpt: { padding: spacing.lg, paddingTop: 0 } });
