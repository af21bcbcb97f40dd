const { readFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// The Go server and the build output hold no modules, and their changes must not trigger a reload.
const IGNORED_DIRECTORIES = ['build', 'server'];

const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    // Metro's cache key does not cover the Babel configuration.
    cacheVersion: readFileSync(path.join(__dirname, 'babel.config.js'), 'utf8'),
    resolver: {
        blockList: IGNORED_DIRECTORIES.map(
            (name) => new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`)
        )
    }
});
