import { createContext, useContext } from 'react';
import { PixelRatio } from 'react-native';
import { FONT_FAMILY, TYPE, type TypeSize } from './metrics';

export const TEXT_SCALES = { small: 0.875, medium: 1, large: 1.375, largest: 2 } as const;

export const ChosenTextScale = createContext<number>(TEXT_SCALES.medium);

/** The launcher's text size times Android's. Layouts hold up to 200%, so the product stops there. */
export function useTextScale(): number {
  return Math.min(useContext(ChosenTextScale) * PixelRatio.getFontScale(), TEXT_SCALES.largest);
}

interface Font {
  readonly fontFamily: string;
  readonly fontSize: number;
  readonly lineHeight: number;
}

/** For text that sets `allowFontScaling={false}`, since the scale already holds Android's. */
export function fontOf(size: TypeSize, textScale: number): Font {
  // A numeral already fills the width of a small phone.
  const scale = size === 'numeral' ? 1 : textScale;
  return {
    fontFamily: FONT_FAMILY,
    fontSize: Math.round(TYPE[size].fontSize * scale),
    lineHeight: Math.round(TYPE[size].lineHeight * scale),
  };
}
