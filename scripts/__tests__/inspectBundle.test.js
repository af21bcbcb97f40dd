import { findDevelopmentSources } from '../inspectBundle';

test.each(['dev/services/storage.js', 'src/api/__tests__/fixtures.js', 'node_modules/react-native-web/dist/index.js'])(
    'reports %s as development code',
    (source) => {
        expect(findDevelopmentSources(['index.js', source])).toEqual([source]);
    }
);

test('accepts a library directory that is named dev', () => {
    expect(findDevelopmentSources(['node_modules/library/dev/index.js', 'src/services/device.js'])).toEqual([]);
});
