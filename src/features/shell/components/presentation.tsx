import { type Language, LANGUAGES } from '@modules/city/model';
import { useLocales } from 'expo-localization';
import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform, useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { THEMES } from '@/constants/theme';
import { savedStateOf } from '@/hooks/saved-state';
import { useSetting } from '@/hooks/use-settings';
import { ThemeContext } from '@/hooks/use-theme';
import { WordingContext } from '@/hooks/use-wording';
import { createI18n } from '@/i18n/create-i18n';
import { createFormats } from '@/i18n/formats';
import { createNames } from '@/i18n/names';
import { useServices } from '@/services/services-context';

import { useFontsReady } from '../hooks/use-fonts-ready';

function useLanguage(): Language {
  const [chosen] = useSetting('language');
  const spoken = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode)
  );
  return chosen ?? spoken.at(0) ?? 'en';
}

function Translations({ children }: PropsWithChildren): ReactElement {
  const language = useLanguage();
  const [units] = useSetting('units');
  const [cityLanguage] = useServices().bundledCity.profile.languages;
  const i18n = useMemo(() => createI18n(language), [language]);
  const wording = useMemo(
    () => ({
      ...createFormats(i18n.t, language, units),
      ...createNames(i18n.t, language, cityLanguage),
    }),
    [i18n, language, units, cityLanguage]
  );

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <WordingContext value={wording}>{children}</WordingContext>
    </I18nextProvider>
  );
}

/** Fonts, theme and language: all that the kit needs to draw. The splash shows until they are in. */
export function Presentation({ children }: PropsWithChildren): ReactElement | null {
  const theme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const settingsRead = useStore(savedStateOf(useServices()), (saved) => saved.entries !== null);
  const fontsReady = useFontsReady();
  const ready = settingsRead && fontsReady;

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <ThemeContext value={theme}>
      <StatusBar style="auto" />
      <Translations>{children}</Translations>
    </ThemeContext>
  );
}
