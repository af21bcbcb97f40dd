import { readFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { listenOnLoopback } from './listenOnLoopback';
import { BUNDLE_PATH, PROJECT_DIRECTORY } from './paths';

function resolveFilePath(pathname) {
    if (pathname === '/') {
        return path.join(PROJECT_DIRECTORY, 'dev/preview/index.html');
    }
    if (pathname === '/dev/index.bundle') {
        return BUNDLE_PATH;
    }
    return path.join(PROJECT_DIRECTORY, pathname.replace(/^\/assets/, ''));
}

const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript' };

/** Serves the prebuilt preview at the paths that Metro uses. */
export async function startPreviewServer() {
    const server = http.createServer(async (request, response) => {
        const filePath = resolveFilePath(new URL(request.url, 'http://localhost').pathname);
        try {
            const content = await readFile(filePath);
            response.writeHead(200, {
                'Content-Type': CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
                'Cache-Control': 'max-age=3600'
            });
            response.end(content);
        } catch {
            response.writeHead(404).end();
        }
    });

    return { url: await listenOnLoopback(server), stop: () => server.close() };
}
