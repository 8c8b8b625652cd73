/** Formats a file size in decimal units, as phones do: "340 KB", "2.4 MB", "1.2 GB". */
export function formatByteCount(byteCount) {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount >= 1e6) return `${(byteCount / 1e6).toFixed(1)} MB`;
  return `${Math.ceil(byteCount / 1e3)} KB`;
}
