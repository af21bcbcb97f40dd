const { SourceMap } = require('node:module');

const DEVELOPMENT_SOURCE = /^(dev|e2e)\/|^src\/.*__tests__\/|^node_modules\/(react-dom|react-native-web)\//;

/**
 * Finds the modules that a release must not contain.
 * @param {string[]} sources Paths relative to the project.
 */
function findDevelopmentSources(sources) {
    return sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
}

/** Returns a module's package name, or its top-level directory for the app's own modules. */
function getPackageName(source) {
    return source.match(/.*node_modules\/((@[^/]+\/)?[^/]+)/)?.[1] ?? `./${source.split('/')[0]}`;
}

/**
 * Measures each package's share of a minified bundle, in which each line belongs to one module.
 * @param {string} bundle
 * @param {object} sourceMapPayload
 * @returns {[name: string, byteCount: number][]} Largest first.
 */
function measurePackages(bundle, sourceMapPayload) {
    const sourceMap = new SourceMap(sourceMapPayload);
    const byteCounts = new Map();
    bundle.split('\n').forEach((line, lineIndex) => {
        const { generatedLine, originalSource } = sourceMap.findEntry(lineIndex, Math.floor(line.length / 2));
        // Metro writes no mappings for JSON modules.
        const name = generatedLine === lineIndex && originalSource ? getPackageName(originalSource) : 'JSON modules';
        byteCounts.set(name, (byteCounts.get(name) ?? 0) + Buffer.byteLength(line));
    });
    return [...byteCounts].sort(([, first], [, second]) => second - first);
}

module.exports = { findDevelopmentSources, measurePackages };
