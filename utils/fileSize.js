const BYTES_PER_KILOBYTE = 1024;
export const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE;

/** "84 KB" or "2.4 MB". Rounds up, so that a file over a limit never appears equal to it. */
export function formatFileSize(byteCount) {
  return byteCount < BYTES_PER_MEGABYTE
    ? `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`
    : `${Math.ceil((byteCount * 10) / BYTES_PER_MEGABYTE) / 10} MB`;
}
