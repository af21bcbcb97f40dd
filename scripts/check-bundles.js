// Builds the Android and iOS release bundles, checks what they contain and compiles them to Hermes bytecode.
const { mkdirSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');
const { findDevelopmentSources, measurePackages } = require('./inspectBundle');
const { runCommand } = require('./runCommand');

const OUTPUT_DIRECTORY = 'build/bundles';
const REPORTED_PACKAGE_COUNT = 15;

// Hermes publishes no compiler for other systems, such as Linux on Arm.
const HERMES_DIRECTORIES = { 'darwin-arm64': 'osx-bin', 'darwin-x64': 'osx-bin', 'linux-x64': 'linux64-bin' };

const formatSize = (byteCount) => `${Math.round(byteCount / 1000)} kB`;

function buildBundle(platform) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
    runCommand('react-native', [
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        '--entry-file=index.js',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`
    ]);
    return bundlePath;
}

function readSourceMap(bundlePath) {
    const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    const sources = sourceMap.sources.map((source) => path.relative('.', source));
    if (!sources.includes('src/app/App.js')) {
        throw new Error(`${bundlePath}.map does not list src/app/App.js, so its paths cannot be checked`);
    }
    return { ...sourceMap, sources };
}

function checkContents(bundlePath) {
    const sourceMap = readSourceMap(bundlePath);
    const developmentSources = findDevelopmentSources(sourceMap.sources);
    if (developmentSources.length > 0) {
        throw new Error(`${bundlePath} contains development code:\n${developmentSources.join('\n')}`);
    }

    console.log(`${bundlePath}: ${formatSize(statSync(bundlePath).size)}, ${sourceMap.sources.length} modules`);
    const packages = measurePackages(readFileSync(bundlePath, 'utf8'), sourceMap);
    for (const [name, byteCount] of packages.slice(0, REPORTED_PACKAGE_COUNT)) {
        console.log(`${formatSize(byteCount).padStart(10)}  ${name}`);
    }
}

function compileBytecode(bundlePath) {
    const system = `${process.platform}-${process.arch}`;
    if (!HERMES_DIRECTORIES[system]) {
        console.warn(`Skipped the bytecode of ${bundlePath}: there is no Hermes compiler for ${system}.`);
        return;
    }
    const compilerPath = path.join('node_modules/hermes-compiler/hermesc', HERMES_DIRECTORIES[system], 'hermesc');
    const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
    runCommand(compilerPath, ['-O', '-w', '-emit-binary', `-out=${bytecodePath}`, bundlePath]);
    console.log(`${bytecodePath}: ${formatSize(statSync(bytecodePath).size)}`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
    const bundlePath = buildBundle(platform);
    checkContents(bundlePath);
    compileBytecode(bundlePath);
}
