/** @typedef {{id: string, label: string, aspectRatio: number}} SourcePage */

const DEFAULT_ASPECT_RATIO = 3 / 4;

function getPageLabel(kind, { fileName, pageNumber }, index) {
  if (kind === 'photo') return `Photo ${index + 1}`;
  return kind === 'pdf' ? `Page ${pageNumber}` : `Page ${pageNumber} · ${fileName}`;
}

/**
 * The images of `source`. Photos that have not been read have no previews, and appear as uploaded.
 *
 * @param {import('../../api/sources').Source} source
 * @returns {SourcePage[]}
 */
export function listPages({ kind, originals, previews }) {
  const images = kind === 'photo' && previews.length === 0 ? originals : previews;
  return images.map((image, index) => ({
    id: image.id,
    label: getPageLabel(kind, image, index),
    aspectRatio: image.height ? image.width / image.height : DEFAULT_ASPECT_RATIO,
  }));
}
