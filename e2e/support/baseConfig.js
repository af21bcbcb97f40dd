import { existsSync } from 'node:fs';
import path from 'node:path';
import { BUILD_DIRECTORY } from './paths';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
    const executablePath =
        process.env.CHROMIUM_PATH ??
        process.env.PATH.split(path.delimiter)
            .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
            .find((candidate) => existsSync(candidate));
    if (!executablePath) {
        throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`);
    }
    return executablePath;
}

/** The Playwright settings that the end-to-end tests and the screenshots share. */
export const baseConfig = {
    globalSetup: path.join(__dirname, 'globalSetup.js'),
    outputDir: path.join(BUILD_DIRECTORY, 'e2e', 'results'),
    forbidOnly: Boolean(process.env.CI),
    fullyParallel: true,
    reporter: 'list',
    timeout: 180_000,
    expect: { timeout: 30_000 },
    use: {
        actionTimeout: 30_000,
        hasTouch: true,
        isMobile: true,
        locale: 'en-US',
        timezoneId: 'UTC',
        viewport: { width: 390, height: 844 },
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] }
    }
};
