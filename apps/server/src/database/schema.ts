import type { Instant, Professional, RowTypes, TableName, WriteResponse } from '@tutor/domain';
import type { Generated, Kysely } from 'kysely';

export type SyncColumns = {
  professionalId: string;
  /** The professional's `syncVersion` at the row's last change, side effects included. */
  version: number;
  /** `editedVersion`, `updatedAt` and `updatedByClientId` describe the last edit by a user. */
  editedVersion: number;
  updatedAt: Instant;
  /** Null when the writer had no client id, or when its edit won a conflict. */
  updatedByClientId: string | null;
};

export type StoredRow<Table extends TableName> = RowTypes[Table] & SyncColumns;

/** Tables that several features use. A feature declares its private tables itself, with `database.withTables()`. */
export type DatabaseSchema = { [Table in TableName]: StoredRow<Table> } & {
  users: { id: string; email: string; passwordHash: string };
  professionals: Omit<Professional, 'email'> & {
    authUserId: string;
    syncVersion: Generated<number>;
    syncEpoch: Generated<string>;
  };
  refreshTokens: { id: string; userId: string; tokenHash: string; expiresAt: Instant };
  deletedRows: { professionalId: string; version: number; tableName: TableName; rowId: string };
  idempotencyKeys: { professionalId: string; key: string; response: WriteResponse; createdAt: Instant };
};

export type Database = Kysely<DatabaseSchema>;

/** A connection and the professional whose rows may be read through it. */
export type AccountScope = { database: Database; professionalId: string };
