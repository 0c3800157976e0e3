import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { mapValues } from 'es-toolkit/object';
import { StyleSheet, type TextStyle } from 'react-native';

import type { Language } from '../domain/records';

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

/** Android cannot select a weight of a font that is loaded at runtime, so each is a family. */
const INTER_FAMILIES = {
  '400': 'Inter_400Regular',
  '600': 'Inter_600SemiBold',
  '700': 'Inter_700Bold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

/** Other languages use the system font, because Inter's fallback glyphs would never be bold. */
const INTER_LANGUAGES: readonly Language[] = ['en', 'fr', 'vi'];

/** Devanagari vowel signs are clipped in a shorter line. */
const MIN_DEVANAGARI_LINE_HEIGHT_RATIO = 1.5;

interface TextVariantSpec {
  fontSize: number;
  lineHeight: number;
  fontWeight: keyof typeof INTER_FAMILIES;
  /** Upper limit of the system's text scale. Text that is already large grows less. */
  maxScale: number;
  /** Holds digits or the app's name, so it is Inter with tabular figures in every language. */
  isLatinOnly?: true;
}

export const TEXT_VARIANTS = {
  heroFigure: { fontSize: 64, lineHeight: 76, fontWeight: '700', maxScale: 1.1, isLatinOnly: true },
  largeFigure: {
    fontSize: 48,
    lineHeight: 58,
    fontWeight: '700',
    maxScale: 1.2,
    isLatinOnly: true,
  },
  figure: { fontSize: 18, lineHeight: 24, fontWeight: '600', maxScale: 1.6, isLatinOnly: true },
  wordmark: { fontSize: 32, lineHeight: 40, fontWeight: '700', maxScale: 1.2, isLatinOnly: true },
  display: { fontSize: 32, lineHeight: 40, fontWeight: '700', maxScale: 1.2 },
  title: { fontSize: 24, lineHeight: 32, fontWeight: '700', maxScale: 1.4 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600', maxScale: 1.6 },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '600', maxScale: 1.6 },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '600', maxScale: 2 },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 19, fontWeight: '400', maxScale: 2 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600', maxScale: 2 },
} satisfies Record<string, TextVariantSpec>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

function getTextStyle(spec: TextVariantSpec, language: Language): TextStyle {
  const { fontSize, lineHeight, fontWeight, isLatinOnly } = spec;
  if (isLatinOnly || INTER_LANGUAGES.includes(language)) {
    return {
      fontSize,
      lineHeight,
      fontFamily: INTER_FAMILIES[fontWeight],
      letterSpacing: fontSize >= TEXT_VARIANTS.heading.fontSize ? fontSize * -0.02 : 0,
      ...(isLatinOnly && { fontVariant: ['tabular-nums'] }),
    };
  }
  const minLineHeight = language === 'hi' ? fontSize * MIN_DEVANAGARI_LINE_HEIGHT_RATIO : 0;
  return { fontSize, fontWeight, lineHeight: Math.max(lineHeight, Math.ceil(minLineHeight)) };
}

export function createTextStyles(language: Language): Record<TextVariant, TextStyle> {
  return StyleSheet.create(mapValues(TEXT_VARIANTS, (spec) => getTextStyle(spec, language)));
}
