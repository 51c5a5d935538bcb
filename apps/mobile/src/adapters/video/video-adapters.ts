export type VideoAdapters = object;
