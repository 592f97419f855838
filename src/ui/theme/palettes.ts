export interface Palette {
  readonly ground: string;
  readonly ink: string;
  /** Secondary text. Readable on the ground and on the wash. */
  readonly dim: string;
  /** Hairlines, never text. */
  readonly rule: string;
  /** Behind whatever is being pressed. */
  readonly wash: string;
}

const BLACK = '#000000';
const PAPER = '#F7F5EF';

function mix(ink: string, ground: string, inkShare: number): string {
  const channels = [1, 3, 5].map((at) => {
    const channelOf = (colour: string): number => Number.parseInt(colour.slice(at, at + 2), 16);
    return Math.round(channelOf(ink) * inkShare + channelOf(ground) * (1 - inkShare));
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

function paletteOf(ink: string, ground: string): Palette {
  return {
    ground,
    ink,
    // Dark ink loses contrast on paper sooner than bright ink does on black.
    dim: mix(ink, ground, ground === BLACK ? 0.68 : 0.83),
    rule: mix(ink, ground, 0.24),
    wash: mix(ink, ground, ground === BLACK ? 0.11 : 0.055),
  };
}

export const PALETTES = {
  'green-dark': paletteOf('#5FE08A', BLACK),
  'mono-dark': paletteOf('#E6E6E6', BLACK),
  'amber-dark': paletteOf('#FFB000', BLACK),
  'green-light': paletteOf('#0B5D2A', PAPER),
  'mono-light': paletteOf('#1A1A1A', PAPER),
  'amber-light': paletteOf('#6E4200', PAPER),
};
