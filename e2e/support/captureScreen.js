import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

// A spinner or a skeleton never stops moving, so the wait for a stable frame is bounded.
const MAX_FRAME_COUNT = 6;
const MAX_HEIGHT = 3000;

async function takeStableScreenshot(page) {
    await page.waitForFunction(
        () => document.fonts.status === 'loaded' && [...document.images].every((image) => image.complete)
    );
    let previousFrame = await page.screenshot();
    for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
        const frame = await page.screenshot();
        if (frame.equals(previousFrame)) {
            break;
        }
        previousFrame = frame;
    }
    return previousFrame;
}

function measureOverflowHeight(page) {
    return page.evaluate(() => {
        const scrollViews = [...document.querySelectorAll('div')].filter(
            (element) => window.getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]')
        );
        return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
    });
}

/**
 * Saves the screen as a PNG file once it has stopped changing.
 * @param {import('@playwright/test').Page} page
 * @param {string} filePath
 * @param {{fullHeight?: boolean}} [options] `fullHeight` lengthens the screen to show its scrolled content.
 */
export async function captureScreen(page, filePath, { fullHeight = false } = {}) {
    const viewport = page.viewportSize();
    if (fullHeight) {
        const height = Math.min(MAX_HEIGHT, viewport.height + (await measureOverflowHeight(page)));
        await page.setViewportSize({ ...viewport, height });
    }
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, await takeStableScreenshot(page));
    await page.setViewportSize(viewport);
}
