import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { cacheSource, retrySource } from '../../api/sources';
import { useApiMutation } from '../../hooks/useApiMutation';
import { Banner, Button, Column, Row } from '../ui';

/** @param {{source: import('../../api/sources').Source}} props */
export function FailureNotice({ source }) {
  const retry = useApiMutation(retrySource, { onSuccess: cacheSource });
  return (
    <Column>
      <Banner tone="error" title="This message wasn’t read" message={source.error} />
      <Row wrap gap="sm">
        <Button
          variant="outline"
          icon="refresh"
          label="Retry"
          busy={retry.isPending}
          onPress={() => retry.mutate(source.id)}
          style={styles.button}
        />
        <Button
          icon="content-paste"
          label="Paste instead"
          onPress={() => router.dismissTo('/add?tab=paste')}
          style={styles.button}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
