import type { WriteServices } from '../database/write-transaction';

/** A command reads the variables that it needs from `environment`, so the others can be unset. */
export type AdminContext = WriteServices & {
  environment: NodeJS.ProcessEnv;
  printLine: (line: string) => void;
};
