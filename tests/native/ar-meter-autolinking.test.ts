import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { MODULE_DIRECTORY } from '@/tests/support/ar-meter-sources';

function resolveModule(platform) {
  const executablePath = require.resolve('expo/bin/autolinking');
  const commandArguments = [executablePath, 'resolve', '--platform', platform, '--json'];
  const { modules } = JSON.parse(execFileSync(process.execPath, commandArguments));
  return modules.find(({ packageName }) => packageName === 'ar-meter');
}

test('iOS links the ArMeter pod', () => {
  expect(resolveModule('apple').pods).toEqual([
    { podName: 'ArMeter', podspecDir: path.join(MODULE_DIRECTORY, 'ios') },
  ]);
});

test('iOS registers a module class that the pod declares', () => {
  const { pods, modules } = resolveModule('apple');
  const className = modules[0].class;

  const source = readFileSync(path.join(pods[0].podspecDir, `${className}.swift`), 'utf8');

  expect(source).toContain(`public class ${className}: Module`);
});

test('Android registers a module class that the Gradle project declares', () => {
  const [{ sourceDir, modules }] = resolveModule('android').projects;
  const segments = modules[0].classifier.split('.');

  const source = readFileSync(`${path.join(sourceDir, 'src/main/java', ...segments)}.kt`, 'utf8');

  const packageName = segments.slice(0, -1).join('.');
  expect(source).toMatch(new RegExp(`^package ${packageName}$.*^class ${segments.at(-1)} `, 'ms'));
});
