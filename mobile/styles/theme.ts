import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

const LIGHT = {
  background: '#F5F5F5',
  card: '#FFFFFF',
  input: '#F9FAFB',
  border: '#E5E7EB',
  /** Outlines of controls, which need 3:1 against the card. */
  outline: '#868D99',
  text: '#111827',
  secondary: '#4B5563',
  green: '#2A6E3F',
  onGreen: '#FFFFFF',
  greenTint: '#E8F5E9',
  amber: '#9A3412',
  amberTint: '#FFF3E0',
  red: '#B91C1C',
  redTint: '#FEE2E2',
  neutralTint: '#F3F4F6',
  billableBar: '#D97706',
  headerFrom: '#2A6E3F',
  headerTo: '#2E8436',
  onHeader: '#FFFFFF',
  headerButton: 'rgba(0, 0, 0, 0.18)',
  frost: 'rgba(255, 255, 255, 0.9)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  shadow: 'rgba(0, 0, 0, 0.06)',
  viewer: '#000000',
  /** Documents and diagrams stay on white in the dark too. */
  paper: '#FFFFFF',
};

export type Colors = typeof LIGHT;
export type ColorName = keyof Colors;

const DARK: Colors = {
  ...LIGHT,
  background: '#0F1411',
  card: '#1B211D',
  input: '#141916',
  border: '#2F3832',
  outline: '#737F77',
  text: '#F3F4F6',
  secondary: '#B3BAC4',
  green: '#6FCF8B',
  onGreen: '#0F1411',
  greenTint: '#1F3427',
  amber: '#FDBA74',
  amberTint: '#37240F',
  red: '#FCA5A5',
  redTint: '#3B1818',
  neutralTint: '#272E29',
  headerFrom: '#173D24',
  headerTo: '#1E5226',
  headerButton: 'rgba(255, 255, 255, 0.16)',
  frost: 'rgba(27, 33, 29, 0.92)',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

export type Tone = 'green' | 'amber' | 'red' | 'neutral';

export const TONES: Record<Tone, { ink: ColorName; fill: ColorName }> = {
  green: { ink: 'green', fill: 'greenTint' },
  amber: { ink: 'amber', fill: 'amberTint' },
  red: { ink: 'red', fill: 'redTint' },
  neutral: { ink: 'secondary', fill: 'neutralTint' },
};

export const SIZES = {
  gutter: 15,
  gap: 10,
  cardRadius: 20,
  listRadius: 14,
  controlRadius: 16,
  /** The least that a gloved thumb can hit. */
  target: 48,
  button: 56,
  stampButton: 72,
  tabBar: 65,
  /** How far the first card rides up over the header. */
  headerOverlap: 24,
  /** Keeps a phone's proportions on a tablet or a desktop browser. */
  maxWidth: 560,
} as const;

/** The app's root follows the system for everyone, so that no text or icon needs a listener of its own. */
export const DarkContext = createContext(false);

export function useIsDark(): boolean {
  return use(DarkContext);
}

export function useColors(): Colors {
  return useIsDark() ? DARK : LIGHT;
}

/** Builds a style sheet once for each theme, at its first use, and gives the hook that picks between them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = new Map<Colors, Styles>();
  function sheetFor(colors: Colors): Styles {
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  }
  return function useStyles() {
    return sheetFor(useColors());
  };
}
