// Fails when a generated file does not match server/openapi.yaml, and leaves it regenerated.
const { readFileSync } = require('node:fs');
const { runCommand } = require('./runCommand');

const GENERATED_FILES = ['server/internal/httpapi/api.gen.go', 'src/api/schema.d.ts'];

const previousContents = GENERATED_FILES.map((file) => readFileSync(file));
runCommand('npm', ['run', '--silent', 'generate']);
const staleFiles = GENERATED_FILES.filter((file, index) => !readFileSync(file).equals(previousContents[index]));

if (staleFiles.length > 0) {
    console.error(`These files were stale and have been regenerated. Commit them: ${staleFiles.join(', ')}`);
    process.exitCode = 1;
}
