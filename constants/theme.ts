export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = {
  base: 12,
  card: 16,
  composer: 20,
  sheet: 24,
  dialog: 28,
  pill: 999,
} as const;
export const MIN_TARGET_SIZE = 44;
export const MAX_COLUMN_WIDTH = 600;
export const MOTION_DURATION_MS = 220;

// Each hue keeps a contrast of 4.5 on its own tint.
const DEEP_HUES = {
  purple: '#7E22CE',
  indigo: '#4338CA',
  blue: '#1D4ED8',
  sky: '#075985',
  teal: '#115E59',
  green: '#166534',
  olive: '#3F6212',
  amber: '#854D0E',
  orange: '#9A3412',
  rose: '#AD123A',
  pink: '#9D174D',
  fuchsia: '#86198F',
  slate: '#475569',
  stone: '#57534E',
};
export type Hue = keyof typeof DEEP_HUES;

const PASTEL_HUES: Record<Hue, string> = {
  purple: '#D8B4FE',
  indigo: '#B4BEFE',
  blue: '#93C5FD',
  sky: '#7DD3FC',
  teal: '#5EEAD4',
  green: '#86EFAC',
  olive: '#BEF264',
  amber: '#FCD34D',
  orange: '#FDBA74',
  rose: '#FDA4AF',
  pink: '#F9A8D4',
  fuchsia: '#F0ABFC',
  slate: '#CBD5E1',
  stone: '#D6D3D1',
};

function createTints(hexAlpha: string): Record<Hue, string> {
  const entries = Object.entries(PASTEL_HUES).map(([hue, color]) => [hue, color + hexAlpha]);
  return Object.fromEntries(entries) as Record<Hue, string>;
}

export const LIGHT_PALETTE = {
  primary: '#9333EA',
  onPrimary: '#FFFFFF',
  primarySoft: '#F5EDFF',
  onPrimarySoft: '#6B21A8',
  headerGradient: ['#9333EA', '#754AB4'] as [string, string],
  onHeader: '#FFFFFF',
  headerInset: '#00000029',
  background: '#FFFFFF',
  card: '#FFFFFF',
  panel: '#F5F5F5',
  border: '#E6E4EA',
  outline: '#85828C',
  shadow: '#1E0A3C12',
  scrim: '#00000080',
  text: '#11181C',
  mutedText: '#5A6067',
  learnerBubble: '#E1BEE7',
  onLearnerBubble: '#4A148C',
  partnerBubble: '#F0F0F0',
  bubbleDivider: '#CFCFD2',
  spokenWord: '#E0C7FD',
  chartBar: '#B374F2',
  success: '#047857',
  successSoft: '#EAF9F2',
  error: '#DC2626',
  errorSoft: '#FFF7F7',
  help: '#7A4700',
  helpSoft: '#FFF7E6',
  helpMark: '#FCDF9E',
  hues: DEEP_HUES,
  tints: createTints('42'),
};
export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  primary: '#C084FC',
  onPrimary: '#2E0A4F',
  primarySoft: '#32204A',
  onPrimarySoft: '#E3C8FF',
  headerGradient: ['#581C87', '#754AB4'],
  onHeader: '#FFFFFF',
  headerInset: '#00000038',
  background: '#121212',
  card: '#1E1E1E',
  panel: '#2A2A2A',
  border: '#343436',
  outline: '#8B8893',
  shadow: '#00000040',
  scrim: '#000000A6',
  text: '#ECEDEE',
  mutedText: '#ABB0B6',
  learnerBubble: '#6B21A8',
  onLearnerBubble: '#FFFFFF',
  partnerBubble: '#2A2A2A',
  bubbleDivider: '#4A4A4D',
  spokenWord: '#5B2C8F',
  chartBar: '#8B55C9',
  success: '#6EE7B7',
  successSoft: '#10291F',
  error: '#FCA5A5',
  errorSoft: '#331717',
  help: '#FCD48A',
  helpSoft: '#2E2412',
  helpMark: '#634612',
  hues: PASTEL_HUES,
  tints: createTints('1F'),
};

/** The names of the palette's single colours. */
export type ColorName = Exclude<keyof Palette, 'hues' | 'tints' | 'headerGradient'>;
