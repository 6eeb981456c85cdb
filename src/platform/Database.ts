export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface Database {
  /** Runs one or more statements without parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters: SqlValue[]): Promise<void>;
  query<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}
