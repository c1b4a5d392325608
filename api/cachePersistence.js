import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { queryClient } from './queryClient';

/** Increment when the shape of a cached response changes incompatibly. */
const CACHE_VERSION = '1';
const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
/** Unchanged data is rewritten this often, to keep "last updated" right after a cold start. */
const UNCHANGED_SAVE_INTERVAL_MS = 60_000;
const MAX_PAGE_COUNT = 4;
/** Android cannot read back an AsyncStorage value larger than 2 MB. */
const MAX_CHARACTER_COUNT = 1_000_000;

/** Drops a failed refetch's error and all but the first pages of a paged query. */
function trimQuery({ state, ...query }) {
  const { pages, pageParams } = state.data ?? {};
  const data = pageParams
    ? { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) }
    : state.data;
  return {
    ...query,
    state: {
      ...state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Serializes the cache, omitting the largest queries if it exceeds MAX_CHARACTER_COUNT. */
function serializeCache({ clientState, ...metadata }) {
  const entries = clientState.queries
    .map(trimQuery)
    .map((query) => ({ query, length: JSON.stringify(query).length }))
    .sort((first, second) => first.length - second.length);

  const queries = [];
  let characterCount = 0;
  for (const { query, length } of entries) {
    characterCount += length;
    if (characterCount <= MAX_CHARACTER_COUNT) queries.push(query);
  }
  return JSON.stringify({ ...metadata, clientState: { queries, mutations: [] } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'gatepost.queryCache',
  throttleTime: 0,
  serialize: serializeCache,
});

const persistOptions = {
  queryClient,
  persister,
  buster: CACHE_VERSION,
  maxAge: MAX_AGE_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) =>
      meta?.persist !== false &&
      state.data !== undefined &&
      Date.now() - state.dataUpdatedAt < MAX_AGE_MS,
  },
};

/** Loads the stored cache. An unreadable one is discarded, and its data is fetched again. */
export async function restoreCache() {
  await persistQueryClientRestore(persistOptions).catch(() => {});
}

export function saveCache() {
  return persistQueryClientSave(persistOptions);
}

export async function clearCache() {
  queryClient.clear();
  // The empty cache replaces the contents of any write that is still scheduled.
  await saveCache();
  await persister.removeClient();
}

/** Saves the cache whenever a query's data changes. Returns a function that unsubscribes. */
export function startCachePersistence() {
  const savedData = new WeakMap();
  let savedAt = 0;

  return queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type !== 'success') return;
    const isUnchanged = savedData.get(query) === query.state.data;
    if (isUnchanged && Date.now() - savedAt < UNCHANGED_SAVE_INTERVAL_MS) return;

    savedData.set(query, query.state.data);
    savedAt = Date.now();
    saveCache();
  });
}
