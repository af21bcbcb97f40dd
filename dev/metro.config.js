const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

const PAGE_PATH = '/assets/dev/preview/index.html';

/** The browser preview's configuration. Its only module mapping is react-native to react-native-web. */
module.exports = mergeConfig(phoneConfig, {
    resolver: {
        platforms: ['web'],
        resolverMainFields: ['browser', 'module', 'main'],
        unstable_conditionNames: ['browser'],
        resolveRequest: (context, moduleName, platform) =>
            context.resolveRequest(
                { ...context, preferNativePlatform: false },
                moduleName === 'react-native' ? 'react-native-web' : moduleName,
                platform
            )
    },
    serializer: { getModulesRunBeforeMainModule: () => [] },
    server: { rewriteRequestUrl: (url) => url.replace(/^\/(\?.*)?$/, PAGE_PATH) },
    transformer: {
        assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
        // The default is an absolute path, which would give each checkout its own cache keys.
        asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire'
    }
});
