import { dayPalette, nightPalette } from '../colors';

const luminance = (hex: string) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
const contrast = (a: string, b: string) =>
  Math.exp(Math.abs(Math.log((luminance(a) + 0.05) / (luminance(b) + 0.05))));

test.each([dayPalette, nightPalette])('$scheme text meets WCAG AA on its grounds', (p) => {
  const pairs: [string, string][] = [
    [p.onFill, p.fill],
    [p.onFill, p.dangerFill],
  ];
  for (const tone of [p.neutral, p.accent, p.good, p.caution, p.bad, p.blue, p.pink, p.teal])
    for (const ground of [p.page, p.surface, tone.tint])
      for (const ink of [p.ink, p.inkSoft, tone.ink]) pairs.push([ink, ground]);
  expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
});
