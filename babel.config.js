const SOURCE_DIRECTORIES = ['api', 'app', 'domain', 'services', 'stores', 'ui'];

const alias = {
    ...Object.fromEntries(SOURCE_DIRECTORIES.map((directory) => [directory, `./src/${directory}`])),
    assets: './assets',
    dev: './dev'
};

module.exports = {
    presets: ['module:@react-native/babel-preset'],
    // zod needs the first plugin. The worklets plugin must be last.
    plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
    // Metro does not remove unused exports, so this plugin imports only the Paper components that the app uses.
    env: { production: { plugins: ['react-native-paper/babel'] } },
    overrides: [
        {
            exclude: (filename) => /[\\/]node_modules[\\/]/.test(filename),
            plugins: [['module-resolver', { cwd: 'packagejson', alias }]]
        }
    ]
};
