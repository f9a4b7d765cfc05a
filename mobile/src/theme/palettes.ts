const lightPalette = {
  background: '#eef2f0',
  surface: '#ffffff',
  surfaceMuted: '#f3f6f4',
  border: '#e1e7e4',
  textPrimary: '#18211d',
  textSecondary: '#5d6762',
  iconMuted: '#8b938e',
  accent: '#087c56',
  onAccent: '#ffffff',
  accentText: '#0a6f4d',
  accentSubtle: '#e1f2e9',
  danger: '#b3261e',
  dangerSubtle: '#fcebe9',
  warning: '#8a5300',
  warningSubtle: '#fdf0d9',
  coverOrange: '#fdeadf',
  coverBlue: '#e4eefb',
  coverPink: '#fbe7f0',
  coverGreen: '#e1f2e9',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;
export type ColorScheme = 'light' | 'dark';

const darkPalette: Palette = {
  background: '#14171a',
  surface: '#1b2023',
  surfaceMuted: '#232a2d',
  border: '#2c3338',
  textPrimary: '#eef1f0',
  textSecondary: '#a2aba7',
  iconMuted: '#78817d',
  accent: '#3fc48f',
  onAccent: '#06251a',
  accentText: '#5fd3a3',
  accentSubtle: '#163528',
  danger: '#ff8f85',
  dangerSubtle: '#3d1d1b',
  warning: '#f2bd62',
  warningSubtle: '#382a10',
  coverOrange: '#3a2619',
  coverBlue: '#1a2a3f',
  coverPink: '#3a1d2b',
  coverGreen: '#163528',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const palettes: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };

/** Pairs of a background and a foreground colour with a contrast of at least 4.5:1. */
export const tones = {
  primary: { background: 'accent', foreground: 'onAccent' },
  accent: { background: 'accentSubtle', foreground: 'accentText' },
  surface: { background: 'surface', foreground: 'textPrimary' },
  surfaceAccent: { background: 'surface', foreground: 'accentText' },
  muted: { background: 'surfaceMuted', foreground: 'textPrimary' },
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  warning: { background: 'warningSubtle', foreground: 'warning' },
  danger: { background: 'dangerSubtle', foreground: 'danger' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;

const COVER_COLORS = ['coverOrange', 'coverBlue', 'coverPink', 'coverGreen'] as const;

/** Chooses a cover background from `id`, the same on every device. */
export function getCoverColorName(id: string): ColorName {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return COVER_COLORS[checksum % COVER_COLORS.length] ?? COVER_COLORS[0];
}
