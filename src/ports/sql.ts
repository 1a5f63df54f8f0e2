export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays in column order. */
  execute(statement: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
}
