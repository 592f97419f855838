import type { PermissionName } from '../ports/permissions';
import type { Launcher } from '../runtime/core/context';
import type { Param } from './params/param';

/** Declared once. Dispatch, both gates, completion, `help` and the manual all read this. */
export interface Command {
  readonly name: string;
  readonly summary: string;
  /** The ways to write it. Where several fit a line equally well, the first wins. */
  readonly forms: readonly Form[];
  /** Whole lines. A test runs them in order on the default simulated phone. */
  readonly examples: readonly string[];
}

interface Gates {
  readonly paid?: true;
  readonly needs?: PermissionName;
}

export interface Form extends Gates {
  readonly params: readonly Param<unknown>[];
  run(launcher: Launcher, ...values: unknown[]): void | Promise<void>;
}

type ValuesOf<Params extends readonly Param<unknown>[]> = {
  -readonly [Index in keyof Params]: Params[Index] extends Param<infer T> ? T : never;
};

/** Ties a handler's arguments to what its parameters read. */
export function form<const Params extends readonly Param<unknown>[]>(
  params: Params,
  run: (launcher: Launcher, ...values: ValuesOf<Params>) => void | Promise<void>,
  gates: Gates = {},
): Form {
  return { ...gates, params, run: run as Form['run'] };
}

export function usageOf(command: Command, { params }: Form): string {
  return [command.name, ...params.map((param) => param.usage)].join(' ');
}
