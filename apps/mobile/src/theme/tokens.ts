import type { TextStyle } from 'react-native';

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, field: 12, card: 16, sheet: 24, pill: 999 } as const;

export const size = { target: 44, field: 46, tabBar: 60, rail: 88, content: 760, dialog: 480 } as const;

export const typeScale = {
  display: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.4 },
  title: { fontSize: 19, lineHeight: 25, fontWeight: '800', letterSpacing: -0.2 },
  heading: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export const floatingShadow = '0 8px 28px rgba(14, 14, 22, 0.22)';

/** Centres content and stops it from stretching across a tablet. */
export const readableColumn = { width: '100%', maxWidth: size.content, alignSelf: 'center' } as const;
