// Exports the iOS and Android Hermes bundles, and fails if either holds development code.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE = /^\/(dev|test)\/|\/node_modules\/(maplibre-gl|react-native-web)\//;

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  if (!sources.includes('/src/platform/native/index.js')) {
    throw new Error(`${bundle}.map does not list the native platform`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${bundle} holds development code: ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  stdio: ['ignore', 'ignore', 'inherit'],
});
['ios', 'android'].forEach(checkBundle);
