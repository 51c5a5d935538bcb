export type PlaybackAdapters = object;
