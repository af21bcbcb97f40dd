import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
export const BUNDLE_PATH = path.join(BUILD_DIRECTORY, 'e2e', 'preview.js');
export const SERVER_BINARY_PATH = path.join(BUILD_DIRECTORY, 'e2e', 'server');
