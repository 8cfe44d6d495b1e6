import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BUNDLES_DIRECTORY = 'dist/phone/_expo/static/js';
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 5_000_000;

/** Source map paths are relative to the project root, with a leading slash. */
const UNSHIPPED_SOURCE_PATTERN = /^\/?(dev|tests)\//;

function checkBundle(platform: string): void {
  const directory = path.join(BUNDLES_DIRECTORY, platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`No Hermes bytecode: directory=${directory}`);

  const bundlePath = path.join(directory, fileName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.some((source) => /^\/?lib\/device\//.test(source))) {
    throw new Error(`The source map lists no lib/device file: path=${bundlePath}.map`);
  }
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
  if (unshippedSources.length > 0) {
    throw new Error(`The ${platform} bundle has development files: ${unshippedSources.join(', ')}`);
  }

  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${size} bytes of bytecode from ${sources.length} files`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode is too large: size=${size}, limit=${MAX_BYTECODE_BYTES}`,
    );
  }
}

PLATFORMS.forEach(checkBundle);
