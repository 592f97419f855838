import { clamp } from 'es-toolkit/math/clamp';

export interface Draft {
  readonly text: string;
  /** What the user had typed before reaching back for an earlier line. */
  readonly typed: string;
  readonly linesBack: number;
}

export function draftOf(text: string): Draft {
  return { text, typed: text, linesBack: 0 };
}

/** One step into the earlier lines (1) or out of them (-1), as in a shell. */
export function recall(draft: Draft, earlier: readonly string[], step: 1 | -1): Draft {
  const linesBack = clamp(draft.linesBack + step, 0, earlier.length);
  return { ...draft, linesBack, text: earlier[earlier.length - linesBack] ?? draft.typed };
}
