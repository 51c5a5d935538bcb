import type { Professional } from '../accounts';
import type { RowsByTable, TableName } from './tables';

export type RowReference = { table: TableName; id: string };

export type PullResponse = {
  cursor: string;
  version: number;
  hasMore: boolean;
  professional: Professional;
  rows: RowsByTable;
  deletions: RowReference[];
};

/** A row that another client had also edited. `overwrittenFields` holds the previous value of each written field. */
export type OverwrittenEdit = RowReference & { overwrittenFields: Record<string, unknown> };

export type WriteResponse = { version: number; overwrittenEdits?: OverwrittenEdit[] };

export type ErrorBody = { code: string; message: string; details: Record<string, unknown> };

export type ClientSocketMessage = { type: 'authenticate'; accessToken: string };
export type ServerSocketMessage = { type: 'version_changed'; version: number };

export const SOCKET_PATH = '/v1/socket';
export const SOCKET_CLOSE_CODES = { unauthenticated: 4401, notApproved: 4403 } as const;
