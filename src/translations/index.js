import { I18n } from 'i18n-js';
import { createContext, useContext } from 'react';
import en from './en';
import { createDateFormatters, createNumberFormatters } from './formatters';
import fr from './fr';

export { getUnitSymbol } from './formatters';

/** Each language's name is written in that language. */
export const LANGUAGES = {
  en: { name: 'English', defaultLocale: 'en-GB' },
  fr: { name: 'Français', defaultLocale: 'fr-FR' },
};

const i18n = new I18n({ en, fr });
// French uses the singular for zero.
i18n.pluralization.register('fr', (_i18n, count) => [count < 2 ? 'one' : 'other']);

/**
 * Creates the text and format functions of a language.
 * @param {string} deviceLocale The device's BCP 47 tag. Its region applies if the language matches.
 * @param {'en' | 'fr' | null} [preferredLanguage] Overrides the device's language.
 */
export const createTranslator = (deviceLocale, preferredLanguage) => {
  const [deviceLanguage] = deviceLocale.split('-');
  const language = preferredLanguage ?? (deviceLanguage in LANGUAGES ? deviceLanguage : 'en');
  const locale = language === deviceLanguage ? deviceLocale : LANGUAGES[language].defaultLocale;
  const t = (key, values) => i18n.t(key, { ...values, locale: language });

  return {
    language,
    locale,
    t,
    translateError: (error) =>
      t(`errors.${error?.code}`, { defaults: [{ scope: 'errors.unknown' }] }),
    ...createNumberFormatters(locale, t),
    ...createDateFormatters(locale, t),
  };
};

export const TranslationContext = createContext(null);

/**
 * Returns the text and format functions of the current language.
 * @returns {ReturnType<typeof createTranslator>}
 */
export const useTranslation = () => useContext(TranslationContext);
