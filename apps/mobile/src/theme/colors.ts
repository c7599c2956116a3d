export type Tone = 'neutral' | 'accent' | 'good' | 'caution' | 'bad' | 'blue' | 'pink' | 'teal';

export interface ToneColors {
  /** Shapes: bars, dots and borders. */
  solid: string;
  /** A ground for `ink`. */
  tint: string;
  /** Text and icons, readable on `tint`, a card or the page. */
  ink: string;
}

export interface Palette extends Record<Tone, ToneColors> {
  scheme: 'light' | 'dark';
  page: string;
  surface: string;
  line: string;
  /** The border of a field. */
  fieldLine: string;
  /** The outline of a checkbox, a radio or a switch that is off. */
  controlLine: string;
  ink: string;
  inkSoft: string;
  fill: string;
  dangerFill: string;
  onFill: string;
  scrim: string;
}

const fills = { fill: '#6A57E0', dangerFill: '#CF3434', onFill: '#FFFFFF' };

export const dayPalette: Palette = {
  ...fills,
  scheme: 'light',
  page: '#F6F7FB',
  surface: '#FFFFFF',
  line: '#EDEFF4',
  fieldLine: '#DFE2EC',
  controlLine: '#888CA3',
  ink: '#1A1B2E',
  inkSoft: '#63677E',
  scrim: 'rgba(18, 16, 38, 0.48)',
  neutral: { solid: '#888CA3', tint: '#ECEEF5', ink: '#565A70' },
  accent: { solid: '#7B68EE', tint: '#ECE9FD', ink: '#5B47D6' },
  good: { solid: '#16C098', tint: '#E0F6F1', ink: '#0A735B' },
  caution: { solid: '#FF9F43', tint: '#FFF0E1', ink: '#96510A' },
  bad: { solid: '#FF5C5C', tint: '#FFE9E9', ink: '#BF2B2B' },
  blue: { solid: '#4493F8', tint: '#E4EFFE', ink: '#1A5DB8' },
  pink: { solid: '#EC62B0', tint: '#FCE8F4', ink: '#AD2470' },
  teal: { solid: '#1CB5CF', tint: '#DFF4F8', ink: '#0B6B7C' },
};

export const nightPalette: Palette = {
  ...fills,
  scheme: 'dark',
  page: '#0E0E16',
  surface: '#181826',
  line: '#262636',
  fieldLine: '#34344A',
  controlLine: '#73778F',
  ink: '#F2F3F9',
  inkSoft: '#9DA1B8',
  scrim: 'rgba(0, 0, 0, 0.66)',
  neutral: { solid: '#73778F', tint: '#262638', ink: '#B4B8CC' },
  accent: { solid: '#7B68EE', tint: '#2C284E', ink: '#A89EFA' },
  good: { solid: '#1FD6A6', tint: '#19363A', ink: '#1FD6A6' },
  caution: { solid: '#FFA94D', tint: '#3D2F2C', ink: '#FFA94D' },
  bad: { solid: '#FF6B6B', tint: '#3D2531', ink: '#FF8585' },
  blue: { solid: '#58A0FA', tint: '#222E48', ink: '#86BAFC' },
  pink: { solid: '#F078BC', tint: '#3B273E', ink: '#F59BCE' },
  teal: { solid: '#35C6DE', tint: '#1D3443', ink: '#5DD3E7' },
};
