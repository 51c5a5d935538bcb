export type Annotation = { id: string; videoId: string; atSeconds: number; text: string };
