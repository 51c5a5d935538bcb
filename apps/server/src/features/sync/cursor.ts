import type { Account } from '../../http/authentication';
import { ApiError } from '../../http/api-error';

export function formatCursor(syncEpoch: string, version: number): string {
  return `${syncEpoch}.${version}`;
}

/** Returns the version that `cursor` has reached. A cursor from before a database restore is refused. */
export function parseCursor(cursor: string | undefined, { syncEpoch, syncVersion }: Account): number {
  if (!cursor) return 0;
  const [, epoch, versionText] = /^(.+)\.(\d{1,15})$/.exec(cursor) ?? [];
  const version = Number(versionText);
  if (epoch !== syncEpoch || version > syncVersion) {
    throw new ApiError(409, 'cursor_invalid', `cursor must be from the current epoch, up to version ${syncVersion}`);
  }
  return version;
}
