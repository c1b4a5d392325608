import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { queryClient } from './queryClient';

const STORAGE_KEY = 'gatepost.queryCache';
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

// TanStack's AsyncStorage persister throttles by Date.now(), so it stops writing when the device's
// clock is set back, and it can write after a later removal. AsyncStorage itself keeps call order.
const persister = {
  persistClient: (cache) => AsyncStorage.setItem(STORAGE_KEY, serializeCache(cache)),
  restoreClient: async () => JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)),
  removeClient: () => AsyncStorage.removeItem(STORAGE_KEY),
};

const persistOptions = {
  queryClient,
  persister,
  buster: CACHE_VERSION,
  maxAge: MAX_AGE_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) =>
      meta?.persist !== false &&
      state.data !== undefined &&
      state.error?.status !== 404 &&
      Date.now() - state.dataUpdatedAt < MAX_AGE_MS,
  },
};

/** Loads the stored cache. An unreadable one is discarded, and its data is fetched again. */
export async function restoreCache() {
  await persistQueryClientRestore(persistOptions).catch(() => {});
}

/** Stores the cache. If storage is full, the app continues with the copy in memory. */
export async function saveCache() {
  await persistQueryClientSave(persistOptions).catch(() => {});
}

export async function clearCache() {
  queryClient.clear();
  await persister.removeClient();
}

/** Saves the cache when a query's data changes or is deleted. Returns a function that stops. */
export function startCachePersistence() {
  const savedData = new WeakMap();
  let savedAt = 0;

  return queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (action?.error?.status === 404) saveCache();
    if (action?.type !== 'success') return;
    const isUnchanged = savedData.get(query) === query.state.data;
    if (isUnchanged && Date.now() - savedAt < UNCHANGED_SAVE_INTERVAL_MS) return;

    savedData.set(query, query.state.data);
    savedAt = Date.now();
    saveCache();
  });
}
