import { getDocumentAsync } from 'expo-document-picker';

const PDF_TYPE = 'application/pdf';

/** @returns {Promise<import('./appendFilePart').LocalFile | null>} Null if the user cancels. */
export async function choosePdf() {
  const { canceled, assets } = await getDocumentAsync({ type: PDF_TYPE });
  if (canceled) return null;
  const [{ uri, name, size }] = assets;
  return { uri, name, size, type: PDF_TYPE };
}
