import type { Entry } from '../../domain/apps/entries';

export interface Suggestion {
  /** What choosing the row does. No two rows have the same text. */
  readonly text: string;
  /** Dim, after the text. */
  readonly note?: string;
  /** What Tab puts in the prompt. */
  readonly completion?: string;
  /** What a long press acts on. */
  readonly entry?: Entry;
  /** The apps that the row is about. */
  readonly entries?: readonly Entry[];
  /** The line that choosing the row stands for, where that is not what was typed. */
  readonly line?: string;
  /** Whether the line stays in the output. Opening something leaves no trace there. */
  readonly echoes?: boolean;
  /** Without it, choosing the row fills in its completion. */
  readonly run?: () => void;
}

export const MAX_SUGGESTIONS = 6;
