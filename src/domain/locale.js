/** @typedef {'us' | 'eu' | 'kr' | 'tw'} Region */

export const REGIONS = ['us', 'eu', 'kr', 'tw'];

export const UI_LANGUAGES = ['en', 'ko'];

/** The publisher's locale for each game data language. */
const DATA_LOCALES = {
    en: 'en_US',
    de: 'de_DE',
    fr: 'fr_FR',
    es: 'es_ES',
    it: 'it_IT',
    pt: 'pt_BR',
    ru: 'ru_RU',
    ko: 'ko_KR',
    zh: 'zh_CN'
};

const REGIONAL_DATA_LOCALES = { eu: { en: 'en_GB' }, tw: { zh: 'zh_TW' } };

export const DATA_LANGUAGES = Object.keys(DATA_LOCALES);

/** Each language's name for itself, which is the same in every interface language. */
export const LANGUAGE_AUTONYMS = {
    en: 'English',
    de: 'Deutsch',
    fr: 'Français',
    es: 'Español',
    it: 'Italiano',
    pt: 'Português',
    ru: 'Русский',
    ko: '한국어',
    zh: '中文'
};

/** The countries that play outside the US region. Europe's realms also serve the Middle East and Africa. */
const COUNTRIES_BY_REGION = {
    kr: 'KR',
    tw: 'TW HK MO',
    eu:
        'AD AE AL AM AT AZ BA BE BG BH BY CH CY CZ DE DK DZ EE EG ES FI FO FR GB GE GG GI GR HR HU IE IL IM IS IT JE ' +
        'JO KE KW KZ LB LI LT LU LV MA MC MD ME MK MT NG NL NO OM PL PT QA RO RS RU SA SE SI SK SM TN TR UA VA XK ZA'
};

/** For a device locale that names no country. */
const LANGUAGES_BY_REGION = {
    kr: 'ko',
    eu: 'bg cs da de el et fi fr hr hu it lt lv nb nl pl ro ru sk sl sv tr uk'
};

function parseLocale(deviceLocale) {
    const match = /^([a-z]{2,3})(?:[-_][a-z]{4}(?![a-z]))?(?:[-_]([a-z]{2})(?![a-z]))?/i.exec(deviceLocale);
    return { language: match?.[1].toLowerCase(), country: match?.[2]?.toUpperCase() };
}

function findRegion(codesByRegion, code) {
    return Object.keys(codesByRegion).find((region) => codesByRegion[region].split(' ').includes(code));
}

/**
 * Returns the settings of a fresh install. An unmapped locale gives the US region and English.
 *
 * @param {string} deviceLocale Such as "en-GB", "en_GB", "zh-Hant-TW" or "ko".
 * @returns {{region: Region, uiLanguage: string, dataLanguage: string}}
 */
export function getLocaleDefaults(deviceLocale) {
    const { language, country } = parseLocale(deviceLocale);
    const region = country ? findRegion(COUNTRIES_BY_REGION, country) : findRegion(LANGUAGES_BY_REGION, language);
    return {
        region: region ?? 'us',
        uiLanguage: UI_LANGUAGES.includes(language) ? language : 'en',
        dataLanguage: DATA_LANGUAGES.includes(language) ? language : 'en'
    };
}

/** Returns the publisher's locale, such as "de_DE", for a game data language in a region. */
export function getDataLocale(dataLanguage, region) {
    return REGIONAL_DATA_LOCALES[region]?.[dataLanguage] ?? DATA_LOCALES[dataLanguage];
}

/**
 * Joins the names of a spec and its class in the word order of their language, as in "Fire Mage" and "Mage Feu".
 *
 * @param {{specName: string, className: string}} names
 * @param {string} dataLanguage
 */
export function joinSpecAndClass({ specName, className }, dataLanguage) {
    if (!specName || !className) {
        return specName || className;
    }
    switch (dataLanguage) {
        case 'de':
            return `${specName}-${className}`;
        case 'es':
        case 'fr':
        case 'it':
        case 'pt':
            return `${className} ${specName}`;
        case 'ru':
            return `${className} (${specName})`;
        default:
            return `${specName} ${className}`;
    }
}
