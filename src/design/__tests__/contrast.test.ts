import { FOCUS_STATUSES } from '../../domain/records';
import { BUTTON_COLORS, STATUS_APPEARANCE, TINTS, type ColorPair } from '../appearance';
import { COLORS, type ColorName, type Colors } from '../theme';

/** Relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, channelIndex) => {
    const value = parseInt(hexColor.slice(1 + channelIndex * 2, 3 + channelIndex * 2), 16) / 255;
    return (
      luminance + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(colors: Colors, { foreground, background }: ColorPair): number {
  const luminances = [foreground, background].map((name) => getLuminance(colors[name]) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function listPairs(foregrounds: ColorName[], backgrounds: ColorName[]): ColorPair[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

const TEXT_PAIRS: ColorPair[] = [
  ...listPairs(
    ['text', 'secondaryText', 'accentText', 'warningText', 'danger'],
    ['background', 'card', 'raised'],
  ),
  ...listPairs(['text'], ['accentSurface', 'warningSurface', 'dangerSurface']),
  ...[TINTS, BUTTON_COLORS, STATUS_APPEARANCE].flatMap(Object.values),
];
const GRAPHIC_PAIRS = listPairs([...FOCUS_STATUSES], ['background', 'card']);

describe.each(Object.entries(COLORS))('the %s theme', (_, colors) => {
  test('gives text a contrast of 4.5', () => {
    expect(TEXT_PAIRS.filter((pair) => getContrast(colors, pair) < 4.5)).toEqual([]);
  });

  test('gives charts and status icons a contrast of 3', () => {
    expect(GRAPHIC_PAIRS.filter((pair) => getContrast(colors, pair) < 3)).toEqual([]);
  });
});
