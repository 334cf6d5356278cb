import { database } from './database';

/** Returns every row of every table as text. */
export async function dumpDatabase() {
  const { rows } = await database.$client.query("select tablename from pg_tables where schemaname = 'public'");
  const query = rows
    .map(({ tablename }) => `select stored_row::text from "${tablename}" stored_row`)
    .join(' union all ');
  return JSON.stringify((await database.$client.query(query)).rows);
}
