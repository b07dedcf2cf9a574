import fc from 'fast-check';

import { contrastRatio, inkOn } from '@/utils/color';

import { COLOR_SETS } from './theme';

const sets = ['light', 'dark'].flatMap((scheme) => [
  [scheme, 4.5, COLOR_SETS[scheme].normal],
  [`${scheme} high contrast`, 7, COLOR_SETS[scheme].highContrast],
]);

test.each(sets)('text in the %s theme reaches %d:1', (_name, least, colors) => {
  const surfaces = [colors.card, colors.inset];
  const pairs = [
    ...[colors.text, colors.muted, colors.accent].flatMap((ink) =>
      [...surfaces, ...colors.screen].map((ground) => [ink, ground]),
    ),
    ...surfaces.map((ground) => [colors.danger, ground]),
    ...[colors.primary, ...colors.primaryGradient].map((ground) => [colors.onPrimary, ground]),
    [colors.onCrisis, colors.crisis],
  ];
  expect(pairs.filter(([ink, ground]) => contrastRatio(ink, ground) < least)).toEqual([]);
  expect(contrastRatio(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
});

test('text on any member colour reaches 4.5:1', () => {
  fc.assert(
    fc.property(fc.nat(0xffffff), (value) => {
      const color = `#${value.toString(16).padStart(6, '0')}`;
      expect(contrastRatio(color, inkOn(color))).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 500 },
  );
});
