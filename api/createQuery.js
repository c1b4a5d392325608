import { apiClient } from './client';

/** The options of a query whose data is the JSON body of a GET request to `path`. */
export function createQuery(queryKey, path) {
  async function fetchBody({ signal }) {
    const response = await apiClient.get(path, { signal });
    return response.data;
  }
  return { queryKey, queryFn: fetchBody };
}
