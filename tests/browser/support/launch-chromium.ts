import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH?.split(path.delimiter)
      .map((directory) => path.join(directory, 'chromium'))
      .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('No `chromium` on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  });
}
