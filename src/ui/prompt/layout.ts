import { SPACE, TOUCH_DP, TYPE } from '../theme/metrics';

/** Below this, at ordinary text size, the keyboard is up or the phone is on its side. */
const ROOMY_DP = 600;
/** What the large clock, the empty space and the prompt need between them. */
const ROOMY_FRAME_DP = 280;
const MAX_SHORT_COLUMN = 4;

interface Conditions {
  readonly heightDp: number;
  readonly textScale: number;
  readonly pinCount: number;
  readonly hasOutput: boolean;
}

export interface PromptLayout {
  readonly isCompact: boolean;
  readonly pinsPerColumn: number;
  /** Set when the pins are too tall for their place, and scroll within it. */
  readonly pinsHeightDp: number | null;
  readonly maxSuggestions: number;
}

export function layoutOf({ heightDp, textScale, pinCount, hasOutput }: Conditions): PromptLayout {
  const rowDp = Math.max(TOUCH_DP, TYPE.body.lineHeight * textScale + SPACE.small);
  const rowCount = Math.floor(heightDp / rowDp);
  const isCompact = heightDp < ROOMY_DP || (hasOutput && textScale > 1.5);
  const isCrowded = isCompact || hasOutput || pinCount * rowDp > heightDp - ROOMY_FRAME_DP;
  const pinsPerColumn =
    isCrowded && pinCount > (isCompact ? 1 : MAX_SHORT_COLUMN) ? Math.ceil(pinCount / 2) : pinCount;
  // The clock, the empty space, some output and the prompt keep a row each.
  const pinRowsThatFit = Math.max(1, rowCount - (hasOutput ? 4 : 3));
  return {
    isCompact,
    pinsPerColumn,
    // Half a row shows that there are more.
    pinsHeightDp: pinsPerColumn > pinRowsThatFit ? Math.max(1, pinRowsThatFit - 0.5) * rowDp : null,
    maxSuggestions: Math.max(1, rowCount - 2),
  };
}
