import type * as z from 'zod/mini';

export interface TableDefinition<Id extends string = string, Row extends object = object> {
  readonly id: z.ZodMiniType<Id>;
  readonly row: z.ZodMiniType<Row>;
  /** Read from SQLite on each request instead of loaded at start. For history that grows. */
  readonly onDisk?: true;
}

export interface ValueDefinition<T = unknown> {
  readonly schema: z.ZodMiniType<T>;
  readonly initial: T;
}

export function defineTable<Id extends string, Row extends object>(
  definition: TableDefinition<Id, Row>,
): TableDefinition<Id, Row> {
  return definition;
}

export function defineValue<T>(schema: z.ZodMiniType<T>, initial: NoInfer<T>): ValueDefinition<T> {
  return { schema, initial };
}

/** Writes belong inside `commit` or `record`. */
export interface Table<Id extends string, Row> {
  /** A table held in memory returns the same map until it changes. */
  all(): ReadonlyMap<Id, Readonly<Row>>;
  get(id: Id): Readonly<Row> | undefined;
  ids(): Id[];
  set(id: Id, row: Row): void;
  delete(id: Id): void;
}

export interface Value<T> {
  /** The same object until it changes. */
  get(): T;
  set(value: T): void;
}
