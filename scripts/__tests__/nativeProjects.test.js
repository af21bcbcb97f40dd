import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { version } from '../../package.json';

const readText = (filePath) => readFileSync(filePath, 'utf8');
const findAll = (text, pattern) => [...text.matchAll(pattern)].map(([, match]) => match);

const androidManifest = readText('android/app/src/main/AndroidManifest.xml');
const gradleBuild = readText('android/app/build.gradle');
const infoPlist = readText('ios/Ninefold/Info.plist');
const xcodeProject = readText('ios/Ninefold.xcodeproj/project.pbxproj');

test.each(readdirSync('assets/fonts').filter((name) => name.endsWith('.ttf')))('iOS links the font %s', (fileName) => {
    expect(infoPlist).toContain(`<string>${fileName}</string>`);
    expect(xcodeProject).toContain(`${fileName} in Resources */,`);
});

test('both platforms have the version in package.json', () => {
    const versions = [
        ...findAll(gradleBuild, /versionName "(.+)"/g),
        ...findAll(xcodeProject, /MARKETING_VERSION = (.+);/g)
    ];

    expect(new Set(versions)).toEqual(new Set([version]));
});

test('Android requests only network access and notifications', () => {
    const permissions = findAll(androidManifest, /android\.permission\.(\w+)" \/>/g);

    expect(permissions).toEqual(['INTERNET', 'POST_NOTIFICATIONS']);
});

test('iOS requests no protected resource, such as location', () => {
    expect(infoPlist).not.toContain('UsageDescription');
});

test('iOS allows no cleartext outside debug builds', () => {
    expect(findAll(infoPlist, /<key>(NSAllows\w+)<\/key>\s*<true\/>/g)).toEqual([]);
});

// react-native-config falls back to .env, which holds the server's secrets, when its file is missing.
test.each(['config/debug.env', 'config/release.env'])('%s exists and sets only API_URL', (filePath) => {
    expect(findAll(readText(filePath), /^(\w+)=/gm)).toEqual(['API_URL']);
});

test('Android has the icon that notifications name', () => {
    const [iconName] = findAll(readText('src/services/notifications.js'), /smallIcon: '(\w+)'/g);

    expect(existsSync(`android/app/src/main/res/drawable-xxxhdpi/${iconName}.png`)).toBe(true);
});
