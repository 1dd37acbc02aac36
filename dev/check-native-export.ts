import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

// Checks a production export made with source maps. Usage: check-native-export.ts <directory>
const MAX_BUNDLE_BYTES = 7_000_000;
const DEV_MODULE_PATTERN = /^\/(dev|__tests__|e2e|bench)\//;

type ExportMetadata = { fileMetadata: Record<'ios' | 'android', { bundle: string }> };

const readJson = <Value>(filePath: string) => JSON.parse(readFileSync(filePath, 'utf8')) as Value;

const [directory = ''] = process.argv.slice(2);
const { fileMetadata } = readJson<ExportMetadata>(path.join(directory, 'metadata.json'));

for (const platform of ['ios', 'android'] as const) {
  const bundlePath = path.join(directory, fileMetadata[platform].bundle);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const devModules = sources.filter((source) => DEV_MODULE_PATTERN.test(source));
  const { size } = statSync(bundlePath);
  // DEV_MODULE_PATTERN relies on root-relative paths; another path format would match nothing.
  if (!sources.includes('/index.ts')) throw new Error(`The ${platform} source map does not list /index.ts`);
  if (devModules.length > 0) throw new Error(`The ${platform} bundle contains ${devModules.join(', ')}`);
  if (size > MAX_BUNDLE_BYTES)
    throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, ${sources.length} modules, none from dev/`,
  );
}
