import { sumBy } from 'es-toolkit/math/sumBy';
import type { Line } from '../../runtime/prompt/output';
import { SPACE, TOUCH_DP, TYPE } from '../theme/metrics';

/** Below this, the keyboard is up or the phone is on its side. */
const ROOMY_DP = 600;
/** What the large clock, the empty space, a short reply and the prompt need between them. */
const ROOMY_FRAME_DP = 330;
/** The same four take a row each when the clock is a line. */
const COMPACT_FRAME_ROWS = 4;
/** Beyond it, half a phone's width holds too few letters to tell apps apart. */
const MAX_TWO_COLUMN_SCALE = 1.5;
const MAX_SHORT_REPLY_PARTS = 3;

interface Conditions {
  readonly heightDp: number;
  readonly textScale: number;
  readonly pinCount: number;
  /** What the user has just been told. */
  readonly reply: readonly Line[];
}

export interface PromptLayout {
  readonly isCompact: boolean;
  /** So few rows fit that the clock must give way to a reply or a menu. */
  readonly isCramped: boolean;
  /** A strip is one row that scrolls sideways. */
  readonly pins: 'column' | 'twoColumns' | 'strip';
  readonly maxSuggestions: number;
  /** The most that a long press's menu may take, above the prompt. */
  readonly menuDp: number;
}

export function layoutOf({ heightDp, textScale, pinCount, reply }: Conditions): PromptLayout {
  const rowDp = Math.max(TOUCH_DP, TYPE.body.lineHeight * textScale + SPACE.small);
  const rowCount = Math.floor(heightDp / rowDp);
  const isCompact = heightDp < ROOMY_DP;

  function pins(): PromptLayout['pins'] {
    const replyParts = sumBy(reply, ({ hint, items = [] }) => (hint ? 2 : 1) + items.length);
    if (replyParts * textScale > MAX_SHORT_REPLY_PARTS) return 'strip';
    if (!isCompact && pinCount * rowDp <= heightDp - ROOMY_FRAME_DP) return 'column';
    const fitsTwice =
      textScale <= MAX_TWO_COLUMN_SCALE && pinCount <= 2 * (rowCount - COMPACT_FRAME_ROWS);
    return fitsTwice ? 'twoColumns' : 'strip';
  }

  const isCramped = rowCount <= COMPACT_FRAME_ROWS + 1;
  return {
    isCompact,
    isCramped,
    pins: pins(),
    maxSuggestions: rowCount - 2,
    menuDp: heightDp - 2 * rowDp,
  };
}
