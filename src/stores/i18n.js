// Hermes has no Intl.PluralRules, which i18next needs to select Korean's single plural form.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from 'assets/locales/en';
import { ko } from 'assets/locales/ko';

/** The app's i18next instance. Components use it through useTranslation. */
export const i18n = i18next.createInstance();

i18n.use(initReactI18next).init({
    resources: { en: { translation: en }, ko: { translation: ko } },
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false }
});
