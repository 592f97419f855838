export type SqlValue = string | number | null;

/** The part of expo-sqlite's synchronous API that the launcher uses. */
export interface Database {
  execSync(sql: string): void;
  runSync(sql: string, params: SqlValue[]): { readonly changes: number };
  getAllSync<Row>(sql: string, params: SqlValue[]): Row[];
  /** Rolls back and rethrows if the task throws. Cannot nest. */
  withTransactionSync(task: () => void): void;
}
