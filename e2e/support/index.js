import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { captureScreen } from './captureScreen';
import { createTranslator } from './createTranslator';
import { BUILD_DIRECTORY } from './paths';
import { presetSettings } from './presetSettings';
import { startConnection } from './startConnection';
import { startPreviewServer } from './startPreviewServer';
import { startServer } from './startServer';

const SAFE_AREA_INSETS = { top: 44, bottom: 24 };

export { expect };

/** Playwright's `test`, with a fresh server, database and app installation for each test. */
export const test = baseTest.extend({
    // Options, set with test.use(). Playwright's own `locale` and `timezoneId` are the device's.
    uiLanguage: [undefined, { option: true }],
    dataLanguage: [undefined, { option: true }],
    notificationPermission: ['undetermined', { option: true }],

    previewUrl: [
        async ({}, use) => {
            const previewServer = await startPreviewServer();
            await use(previewServer.url);
            previewServer.stop();
        },
        { scope: 'worker' }
    ],

    server: async ({}, use, testInfo) => {
        const server = await startServer();
        await use(server);
        await server.stop();
        if (testInfo.status !== testInfo.expectedStatus) {
            await testInfo.attach('server log', { body: server.getLog() });
        }
    },

    /** Posts to a route under the stand-in publisher's /control/ and returns its JSON response, if any. */
    control: async ({ server, request }, use) => {
        await use(async (route, body = {}) => {
            const url = `${server.publisherUrl}/control/${route}`;
            const response = await request.post(url, { data: body, failOnStatusCode: true, timeout: 120_000 });
            const text = await response.text();
            return text ? JSON.parse(text) : undefined;
        });
    },

    t: async ({ uiLanguage }, use) => {
        await use(createTranslator(uiLanguage ?? 'en'));
    },

    page: async ({ page, uiLanguage, dataLanguage }, use) => {
        const devTools = await page.context().newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
        await presetSettings(page, { uiLanguage, dataLanguage });
        const uncaughtErrors = [];
        page.on('pageerror', (error) => uncaughtErrors.push(error.stack));

        await use(page);

        expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
    },

    app: async ({ page, t, server, previewUrl, notificationPermission }, use) => {
        const connection = await startConnection(server.apiUrl);
        await use(new AppDriver({ page, t, connection, previewUrl, permission: notificationPermission }));
        connection.stop();
    },

    /** Saves build/screenshots/<variant>/<spec>-<name>.png. */
    capture: async ({ page }, use, testInfo) => {
        const specName = path.basename(testInfo.file, '.spec.js');
        const directory = path.join(BUILD_DIRECTORY, 'screenshots', testInfo.project.name);
        await use((name, options) => captureScreen(page, path.join(directory, `${specName}-${name}.png`), options));
    }
});
