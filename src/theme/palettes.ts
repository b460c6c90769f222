export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

const darkColors = {
  background: '#010102',
  card: '#0F1011',
  tile: '#141516',
  input: '#18191A',
  border: '#23252A',
  /** Outlines a control over the map or a toast, where a shadow is invisible in the dark. */
  floatingBorder: '#3C4049',
  inputBorder: '#666A73',
  /** The unfilled part of a slider, donut or skeleton. */
  track: '#26282E',
  backdrop: '#0000008C',
  text: '#F7F8F8',
  secondary: '#D0D6E0',
  caption: '#8A8F98',
  /** The accent as a fill, under `onPrimary` labels. `accent` is the accent as text. */
  primary: '#5E6AD2',
  onPrimary: '#FFFFFF',
  dangerFill: '#C93434',
  accent: '#828FFF',
  success: '#34D399',
  warning: '#FB923C',
  danger: '#F87171',
  info: '#60A5FA',
  neutral: '#A1A7B1',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  background: '#E4E8F0',
  card: '#FFFFFF',
  tile: '#F5F7FA',
  input: '#EEF1F6',
  border: '#0F172A14',
  floatingBorder: '#0F172A1F',
  inputBorder: '#6F8199',
  track: '#D5DAE4',
  backdrop: '#0F172A47',
  text: '#101318',
  secondary: '#202734',
  caption: '#4B5563',
  primary: '#5E6AD2',
  onPrimary: '#FFFFFF',
  dangerFill: '#B01B1B',
  accent: '#4551B5',
  success: '#036848',
  warning: '#934208',
  danger: '#B01B1B',
  info: '#1D4ED8',
  neutral: '#4B5563',
};

const darkMapColors = {
  open: '#34D399',
  limited: '#FBBF24',
  full: '#F87171',
  unknown: '#4B505C',
  closed: '#8A8F98',
  land: '#121317',
  road: '#24262D',
  water: '#0A1626',
  park: '#11211B',
  label: '#D0D6E0',
  userLocation: '#3B82F6',
};

export type MapColors = typeof darkMapColors;

const lightMapColors: MapColors = {
  open: '#10A874',
  limited: '#E9990C',
  full: '#E5484D',
  unknown: '#AAB2C0',
  closed: '#4B5563',
  land: '#E9ECF2',
  road: '#FFFFFF',
  water: '#C3DAF3',
  park: '#D2E9D8',
  label: '#202734',
  userLocation: '#2563EB',
};

export const palettes = {
  dark: { colors: darkColors, map: darkMapColors },
  light: { colors: lightColors, map: lightMapColors },
};
