/** "1,200". The app's text is English, so counts use English grouping. */
export function formatInteger(count: number): string {
  return count.toLocaleString("en-US");
}

/** "1 change", "1,200 changes". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Decimal units, as in the storage settings of iOS and Android. */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1e3);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = Number((byteCount / 1e6).toFixed(1));
  if (megabytes < 1000) return `${megabytes} MB`;
  return `${Number((byteCount / 1e9).toFixed(1))} GB`;
}
