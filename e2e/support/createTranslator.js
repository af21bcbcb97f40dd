import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';
import { PROJECT_DIRECTORY } from './paths';

/**
 * Creates a `t` function over the app's locale files. It throws on an unknown key.
 * @param {'en' | 'ko'} language
 */
export function createTranslator(language) {
    const directory = path.join(PROJECT_DIRECTORY, 'assets/locales', language);
    const translation = Object.fromEntries(
        readdirSync(directory)
            .filter((fileName) => fileName.endsWith('.json'))
            .map((fileName) => [
                path.parse(fileName).name,
                JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'))
            ])
    );
    const i18n = createInstance();
    i18n.init({
        lng: language,
        resources: { [language]: { translation } },
        interpolation: { escapeValue: false },
        parseMissingKeyHandler: (key) => {
            throw new Error(`No ${language} translation has the key "${key}"`);
        }
    });
    return i18n.t;
}
