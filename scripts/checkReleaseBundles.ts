// Exports the iOS and Android release bundles and fails when either contains development code.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];

/** Source map paths start at the project root. */
const RELEASE_ENTRY = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests)\//;

function exportBundles(outputDirectory: string): void {
  // The Hermes compiler is not published for every host, and bytecode adds no module.
  const flags = ['--source-maps', '--no-bytecode', '--output-dir', outputDirectory];
  const platformFlags = PLATFORMS.flatMap(platform => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', ...platformFlags, ...flags], { stdio: 'inherit' });
}

function listSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter(name => name.endsWith('.map'))
    .flatMap(name => JSON.parse(readFileSync(path.join(bundleDirectory, name), 'utf8')).sources);
}

function checkSources(sources: string[], platform: string): void {
  assert(sources.includes(RELEASE_ENTRY), `The ${platform} source map lacks ${RELEASE_ENTRY}.`);
  const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert(
    developmentSources.length === 0,
    `The ${platform} bundle contains ${developmentSources.join(', ')}.`
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or tests/.`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'mazelet-export-'));
try {
  exportBundles(outputDirectory);
  PLATFORMS.forEach(platform => checkSources(listSources(outputDirectory, platform), platform));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
