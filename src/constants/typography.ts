import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { Rajdhani_700Bold } from '@expo-google-fonts/rajdhani/700Bold';
import { Platform, StyleSheet, type TextStyle } from 'react-native';

export const FONT_FILES = {
  IBMPlexMono_500Medium,
  Inter_400Regular,
  Inter_600SemiBold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_600SemiBold,
  Rajdhani_700Bold,
};

/** Phones scale text themselves. A browser states the reader's choice as its root font size. */
export const BROWSER_TEXT_SCALE =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

function face(family: keyof typeof FONT_FILES, size: number, lineHeight: number): TextStyle {
  return {
    fontFamily:
      Platform.OS === 'web' ? `${family}, NotoSansDevanagari_400Regular, sans-serif` : family,
    fontSize: size * BROWSER_TEXT_SCALE,
    lineHeight: lineHeight * BROWSER_TEXT_SCALE,
  };
}

const latin = StyleSheet.create({
  title: face('Rajdhani_700Bold', 34, 38),
  heading: face('Rajdhani_700Bold', 26, 30),
  figure: face('Rajdhani_700Bold', 20, 24),
  body: face('Inter_400Regular', 16, 22),
  strong: face('Inter_600SemiBold', 16, 22),
  small: face('Inter_400Regular', 14, 20),
  label: face('Inter_600SemiBold', 14, 20),
  tiny: face('Inter_600SemiBold', 12, 16),
  caption: {
    ...face('IBMPlexMono_500Medium', 12, 16),
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof latin;

// Taller lines leave room for vowel signs, and no letter spacing, which would break the shaping.
const devanagari = StyleSheet.create<Record<TextVariant, TextStyle>>({
  title: face('NotoSansDevanagari_600SemiBold', 28, 42),
  heading: face('NotoSansDevanagari_600SemiBold', 22, 32),
  figure: face('NotoSansDevanagari_600SemiBold', 18, 26),
  body: face('NotoSansDevanagari_400Regular', 16, 24),
  strong: face('NotoSansDevanagari_600SemiBold', 16, 24),
  small: face('NotoSansDevanagari_400Regular', 14, 21),
  label: face('NotoSansDevanagari_600SemiBold', 14, 21),
  tiny: face('NotoSansDevanagari_600SemiBold', 12, 18),
  caption: face('NotoSansDevanagari_600SemiBold', 13, 19),
});

const DEVANAGARI = /[\u0900-\u097F]/;

/** The face follows the text, not the language: English screens show Devanagari names too. */
export function textStyleFor(variant: TextVariant, text: string): TextStyle {
  return (DEVANAGARI.test(text) ? devanagari : latin)[variant];
}
