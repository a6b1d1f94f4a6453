import type { SqlStatement, SqlValue } from '../services/Database';

/** SQLITE_MAX_VARIABLE_NUMBER before SQLite 3.32. */
const MAX_VARIABLE_COUNT = 999;

export function createPlaceholders(valueCount: number): string {
  return Array<string>(valueCount).fill('?').join(',');
}

/** Packs as many rows into each statement as the variable limit allows. */
export function createInsertStatements<Item>(
  table: string,
  items: Item[],
  createRow: (item: Item) => Record<string, SqlValue>,
): SqlStatement[] {
  const [firstItem] = items;
  if (firstItem === undefined) return [];

  const columns = Object.keys(createRow(firstItem));
  const rowPlaceholders = `(${createPlaceholders(columns.length)})`;
  const chunkSize = Math.floor(MAX_VARIABLE_COUNT / columns.length);
  const statements: SqlStatement[] = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    const chunk = items.slice(start, start + chunkSize);
    const values = Array<string>(chunk.length).fill(rowPlaceholders).join(',');
    const params: SqlValue[] = [];
    for (const item of chunk) params.push(...Object.values(createRow(item)));
    statements.push({
      sql: `INSERT INTO ${table} (${columns.join(',')}) VALUES ${values}`,
      params,
    });
  }
  return statements;
}

export function serializeJson(value: unknown): string | null {
  return value === undefined ? null : JSON.stringify(value);
}

export function parseJson<Value>(text: string | null): Value | undefined {
  return text === null ? undefined : (JSON.parse(text) as Value);
}

/** Merges the optional fields of a row's `details` column into the row. */
export function expandDetails<Model>({ details, ...columns }: DetailedRow): Model {
  return { ...columns, ...parseJson<object>(details) } as Model;
}

export interface DetailedRow {
  details: string | null;
}
