// Hermes has no Intl.PluralRules, and Romanian has three plural forms.
import 'intl-pluralrules';

import { LIMITS } from '@racord/domain/limits';
import { isolated } from '@racord/domain/visible-text';
import type { Language } from '@racord/domain/wording/languages';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { usePreferences } from '../preferences';
import { en } from './en';
import { ro } from './ro';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ro };
  }
}

export const i18n = createInstance();

const asLanguage = (code: string | null | undefined): Language => (code === 'en' ? 'en' : 'ro');

export const currentLanguage = (): Language => asLanguage(i18n.language);

export async function startTranslations(): Promise<void> {
  await i18n.use(initReactI18next).init({
    lng: usePreferences.getState().language ?? asLanguage(getLocales()[0].languageCode),
    resources: { ro: { translation: ro }, en: { translation: en } },
    // React Native draws text as text, so only a value's direction can harm its sentence.
    interpolation: { escape: isolated, defaultVariables: { LIMITS } },
  });
}

export async function chooseLanguage(language: Language): Promise<void> {
  usePreferences.setState({ language });
  await i18n.changeLanguage(language);
}
