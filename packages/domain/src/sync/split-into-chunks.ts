export function splitIntoChunks<Item>(items: readonly Item[], maxChunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / maxChunkSize) }, (_, index) =>
    items.slice(index * maxChunkSize, (index + 1) * maxChunkSize),
  );
}
