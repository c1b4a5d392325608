import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { refreshQueries } from '../../api/queryClient';
import { createSourceQuery } from '../../api/sources';
import { SourceItems } from '../../components/review/SourceItems';
import { DeleteSourceButton } from '../../components/sources/DeleteSourceButton';
import { FailureNotice } from '../../components/sources/FailureNotice';
import { ProcessingCard } from '../../components/sources/ProcessingCard';
import { SourceHeading } from '../../components/sources/SourceHeading';
import { SOURCE_KINDS } from '../../components/sources/sourceLabels';
import { SourceOriginal } from '../../components/sources/SourceOriginal';
import { Column, Header, QueryState, Screen } from '../../components/ui';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

const PROCESSING_POLL_INTERVAL_MS = 700;

function getPollInterval({ state }) {
  const isProcessing = state.data?.status === 'processing' && state.error?.status !== 404;
  return isProcessing && PROCESSING_POLL_INTERVAL_MS;
}

export default function SourceScreen() {
  const { id } = useLocalSearchParams();
  const query = useQuery({ ...createSourceQuery(id), refetchInterval: getPollInterval });
  useRefetchOnFocus(query);
  const hasSource = query.data !== undefined && query.error?.status !== 404;

  return (
    <Screen
      query={query}
      onRefresh={refreshQueries}
      header={
        <Header
          title={hasSource ? SOURCE_KINDS[query.data.kind].label : 'Message'}
          backHref="/inbox"
          trailing={hasSource && <DeleteSourceButton sourceId={id} />}
        />
      }
    >
      <QueryState query={query}>
        {(source) => (
          <Column gap="xxl">
            <SourceHeading source={source} />
            {source.status === 'processing' && <ProcessingCard />}
            {source.status === 'failed' && <FailureNotice source={source} />}
            <SourceItems source={source} />
            <SourceOriginal source={source} />
          </Column>
        )}
      </QueryState>
    </Screen>
  );
}
