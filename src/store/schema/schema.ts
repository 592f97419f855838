import type { Table, TableDefinition, Value, ValueDefinition } from '../definitions';
import { appTables, appValues } from './apps';
import { digestValues } from './digest';
import { entitlementValues } from './entitlement';
import { installationValues } from './installation';
import { restrictionTables, restrictionValues } from './restrictions';
import { sessionTables } from './sessions';
import { settingValues } from './settings';
import { transferValues } from './transfer';
import { usageTables, usageValues } from './usage';

// These names and shapes are on users' phones. Changing one takes a step in migrations.ts.

export const TABLES = {
  ...appTables,
  ...sessionTables,
  ...usageTables,
  ...restrictionTables,
};

export const VALUES = {
  ...installationValues,
  ...settingValues,
  ...appValues,
  ...usageValues,
  ...digestValues,
  ...restrictionValues,
  ...entitlementValues,
  ...transferValues,
};

type TableOf<Definition> =
  Definition extends TableDefinition<infer Id, infer Row> ? Table<Id, Row> : never;

export type Tables = { readonly [Name in keyof typeof TABLES]: TableOf<(typeof TABLES)[Name]> };

export type ValueTypes = {
  [Name in keyof typeof VALUES]: (typeof VALUES)[Name] extends ValueDefinition<infer T> ? T : never;
};

export type Values = { readonly [Name in keyof ValueTypes]: Value<ValueTypes[Name]> };
