const { execSync } = require('node:child_process');
const { readFileSync } = require('node:fs');

const GENERATED_PATHS = ['server/openapi.yaml', 'packages/mobile/src/services/api.generated.ts'];

const previousContents = GENERATED_PATHS.map((filePath) => readFileSync(filePath, 'utf8'));
execSync('npm run -s generate:api', { stdio: 'inherit' });
const stalePaths = GENERATED_PATHS.filter((filePath, index) => readFileSync(filePath, 'utf8') !== previousContents[index]);

if (stalePaths.length > 0) {
    console.error(`Regenerated ${stalePaths.join(' and ')}, which did not match the serializers. Commit the result.`);
    process.exit(1);
}
