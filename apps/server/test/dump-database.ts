import { sql } from 'kysely';

/** Returns every row of `schemaNames` as one XML string, for checking that a value is stored nowhere. */
export async function dumpDatabase(database, schemaNames = ['public', 'graphile_worker']) {
  const { rows } = await sql`
    select schema_to_xml(name, true, false, '')::text as content from unnest(${schemaNames}::text[]) as name
  `.execute(database);
  return rows.map(({ content }) => content).join('');
}
