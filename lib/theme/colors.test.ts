import { type ColorName, darkColors, lightColors, toneColors } from './colors';

type Pair = [foreground: ColorName, background: ColorName];

function combine(foregrounds: ColorName[], backgrounds: ColorName[]): Pair[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): Pair => [foreground, background]),
  );
}

const textPairs: Pair[] = [
  ...combine(
    ['onSurface', 'onSurfaceVariant', 'onSurfaceMuted', 'accent', 'success', 'warning', 'danger'],
    ['background', 'surface', 'surfaceVariant', 'surfaceSunken'],
  ),
  ...combine(['onBrand', 'onBrandMuted', 'brandAccent', 'brandSuccess'], ['brand']),
  ...Object.values(toneColors).map(({ foreground, background }): Pair => [foreground, background]),
  ['onSurface', 'surfaceRaised'],
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['onBadge', 'badge'],
  ['onInverseSurface', 'inverseSurface'],
];

const graphicPairs: Pair[] = [
  ...combine(['outline', 'primary'], ['surface', 'background']),
  ...combine(['accent', 'success'], ['outlineVariant']),
  ...combine(['brandAccent', 'brandSuccess'], ['brandTrack']),
];

/** Relative luminance as defined by WCAG 2.2. */
function getLuminance(hex: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_name, colors) => {
  test.each(textPairs)('give %s text on %s a contrast of 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(graphicPairs)('give %s shapes on %s a contrast of 3', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});

test('checks every opaque token in at least one pair', () => {
  const checkedNames = new Set<string>([...textPairs, ...graphicPairs].flat());
  expect(Object.keys(lightColors).filter((name) => !checkedNames.has(name))).toEqual(['scrim']);
});
