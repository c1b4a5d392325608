import { apiClient } from './client';
import { createQuery } from './createQuery';

/**
 * @typedef {import('./schema').components['schemas']} Schemas
 * @typedef {Schemas['SenderMapping']} SenderMapping
 */

export const senderMappingsQuery = createQuery(['senderMappings'], '/sender-mappings');

/** @param {Schemas['SenderMappingInput']} mapping */
export async function createSenderMapping(mapping) {
  await apiClient.post('/sender-mappings', mapping);
}

export async function deleteSenderMapping(mappingId) {
  await apiClient.delete(`/sender-mappings/${mappingId}`);
}
