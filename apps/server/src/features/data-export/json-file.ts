import { TABLE_NAMES } from '@tutor/domain';
import type { RawBuilder } from 'kysely';
import type { SyncColumns } from '../../database/schema';
import { buildAssistantTurnsQuery, buildTableQuery } from './queries';
import { readBatches, type ExportFile, type Snapshot } from './snapshot';

export const JSON_FILE: ExportFile = {
  name: 'account.json',
  async *generateChunks(snapshot) {
    const { exportedAt, professional } = snapshot;
    yield `{\n"exportedAt": "${exportedAt}",\n"profile": ${JSON.stringify(professional)}`;
    for (const table of TABLE_NAMES) {
      yield* generateArrayProperty(snapshot, table, buildTableQuery(professional.id, table));
    }
    yield* generateArrayProperty(snapshot, 'assistantTurns', buildAssistantTurnsQuery(professional.id));
    yield '\n}\n';
  },
};

async function* generateArrayProperty(
  snapshot: Snapshot,
  name: string,
  query: RawBuilder<object>,
): AsyncGenerator<string> {
  yield `,\n"${name}": [`;
  let separator = '\n';
  for await (const rows of readBatches(snapshot, query)) {
    yield separator + rows.map(serializeRow).join(',\n');
    separator = ',\n';
  }
  yield '\n]';
}

function serializeRow(row: Partial<SyncColumns>): string {
  const { professionalId, version, editedVersion, updatedByClientId, ...exportedFields } = row;
  return JSON.stringify(exportedFields);
}
