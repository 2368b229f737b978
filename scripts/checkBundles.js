// Checks the Hermes bundles that `npm run export` wrote.
const { readdirSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const BUNDLE_DIRECTORY = 'packages/mobile/dist/_expo/static/js';
const MAX_BUNDLE_BYTES = 7_500_000;
const ALLOWED_SOURCES = [
    /^\/(packages\/mobile\/)?node_modules\//,
    /^\/packages\/mobile\/(index\.ts$|app[/?]|src\/(?!.*__tests__)|assets\/)/,
    // Metro's own virtual modules.
    /^(__prelude__$|\0)/,
];

function findProblems(platform) {
    const directory = path.join(BUNDLE_DIRECTORY, platform);
    const bundlePath = path.join(
        directory,
        readdirSync(directory).find((fileName) => fileName.endsWith('.hbc'))
    );
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    const byteCount = statSync(bundlePath).size;
    console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB from ${sources.length} modules`);

    const problems = sources
        .filter((source) => !ALLOWED_SOURCES.some((pattern) => pattern.test(source)))
        .map((source) => `${platform} bundle contains ${source}`);
    if (byteCount > MAX_BUNDLE_BYTES) {
        problems.push(`${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
    }
    return problems;
}

const problems = ['ios', 'android'].flatMap(findProblems);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
