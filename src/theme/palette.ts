export const LIGHT_PALETTE = {
  background: '#FAF7F1',
  surface: '#FFFFFF',
  /** The track of a segmented control, a skeleton and a pressed row. */
  surfaceMuted: '#EFEAE0',
  text: '#1B1A17',
  textSecondary: '#67625B',
  accent: '#1D4F86',
  onAccent: '#FFFFFF',
  accentBackground: '#E4ECF6',
  ridge: '#B4C9E2',
  divider: '#EAE4D9',
  fieldBorder: '#D6CFC2',
  /** The outline of a checkbox or switch: at least 3:1 against a card. */
  outline: '#918B81',
  warning: '#7A4E00',
  warningBackground: '#FBEFD5',
  danger: '#B3261E',
  dangerBackground: '#FBE9E7',
  scrim: 'rgba(27, 26, 23, 0.45)',
  transparent: 'transparent',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  background: '#131211',
  surface: '#1E1C1A',
  surfaceMuted: '#2C2926',
  text: '#ECE8E1',
  textSecondary: '#A09B93',
  accent: '#8DB8EC',
  onAccent: '#0E1B2B',
  accentBackground: '#1A2A3D',
  ridge: '#2F4A6B',
  divider: '#2C2926',
  fieldBorder: '#45413C',
  outline: '#6F6A63',
  warning: '#EBC277',
  warningBackground: '#33280F',
  danger: '#F2938C',
  dangerBackground: '#3A1D1A',
  scrim: 'rgba(0, 0, 0, 0.65)',
  transparent: 'transparent',
};
