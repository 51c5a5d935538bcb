export type PushAdapters = object;
