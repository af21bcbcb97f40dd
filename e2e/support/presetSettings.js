/**
 * Stores settings before the app first starts, as if the player had picked them earlier.
 * @param {import('@playwright/test').Page} page
 * @param {Record<string, string | undefined>} settings Fields of the settings store. Undefined ones keep their default.
 */
export async function presetSettings(page, settings) {
    const items = Object.entries(settings)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => [`storage:store/settings/${name}`, JSON.stringify({ version: 1, value })]);

    // The script runs on each start and in each frame, and must not undo a change made in Settings.
    await page.addInitScript((entries) => {
        if (window === window.top && window.location.protocol === 'http:') {
            const missingEntries = entries.filter(([key]) => window.localStorage.getItem(key) === null);
            missingEntries.forEach(([key, text]) => window.localStorage.setItem(key, text));
        }
    }, items);
}
