import { createRequiredContext } from '../react/create-required-context';
import type { Adapters } from './adapters';

export const [AdaptersContext, useAdapters] = createRequiredContext<Adapters>('AdaptersContext');
