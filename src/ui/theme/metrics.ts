/** Each entry loads the face under this name. */
export const FONT_FAMILY = 'JetBrainsMono_400Regular';

export const TYPE = {
  small: { fontSize: 13, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 24 },
  large: { fontSize: 22, lineHeight: 30 },
  numeral: { fontSize: 72, lineHeight: 84 },
} as const;

export type TypeSize = keyof typeof TYPE;

export const SPACE = { tight: 4, small: 8, medium: 12, gutter: 20, section: 28 } as const;

export const TOUCH_DP = 48;
