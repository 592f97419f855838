export interface Refusal {
  readonly ok: false;
  /** Short and lower-case, fit to show to the user. */
  readonly reason: string;
}

/** An expected failure is a value. Only faults throw. */
export type Result<T = void> = { readonly ok: true; readonly value: T } | Refusal;

export const DONE: Result = { ok: true, value: undefined };

export function ok<T>(value: T): Result<T> {
  return { ok: true, value };
}

export function refuse(reason: string): Refusal {
  return { ok: false, reason };
}
