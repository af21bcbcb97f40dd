import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { BUNDLE_PATH, PROJECT_DIRECTORY, SERVER_BINARY_PATH, SERVER_DIRECTORY } from './paths';

const runCommand = (command, args) => promisify(execFile)(command, args, { cwd: PROJECT_DIRECTORY });

/** Builds the preview bundle and the development server once for the whole run. */
export default async function buildPreviewAndServer() {
    await mkdir(path.dirname(BUNDLE_PATH), { recursive: true });
    await Promise.all([
        runCommand('npx', [
            'metro',
            'build',
            'dev/index.js',
            '--config=dev/metro.config.js',
            '--platform=web',
            '--minify=false',
            `--out=${BUNDLE_PATH}`
        ]),
        runCommand('go', ['-C', SERVER_DIRECTORY, 'build', '-o', SERVER_BINARY_PATH, './dev'])
    ]);
}
