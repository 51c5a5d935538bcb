/** The database that `npm run dev` creates. The back office uses it when DATABASE_URL is unset. */
export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/tutor_dev';
