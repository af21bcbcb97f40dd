import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/baseConfig';

const VIEWPORTS = [
    { width: 360, height: 780 },
    { width: 430, height: 932 }
];

const LANGUAGES = {
    en: { uiLanguage: 'en', dataLanguage: 'en' },
    ko: { uiLanguage: 'ko', dataLanguage: 'ko' },
    de: { uiLanguage: 'en', dataLanguage: 'de' }
};

export default defineConfig(baseConfig, {
    use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    projects: Object.entries(LANGUAGES).flatMap(([name, languages]) =>
        VIEWPORTS.map((viewport) => ({ name: `${name}-${viewport.width}`, use: { ...languages, viewport } }))
    )
});
