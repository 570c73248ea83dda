import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { testPassword } from '../dev/test-logins';
import { expoEnvironment } from './expo-environment';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTES = 5_500_000;

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function findFile(directory: string, extension: string): string {
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  if (!fileName) throw new Error(`No ${extension} file in ${directory}`);
  return path.join(directory, fileName);
}

/** Returns the problems of one platform's production bundle. */
function checkBundle(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bytecodePath = findFile(directory, '.hbc');
  const { size } = statSync(bytecodePath);
  const sources: string[] = JSON.parse(readFileSync(findFile(directory, '.map'), 'utf8')).sources;
  console.log(
    `${platform}: ${formatMegabytes(size)} of Hermes bytecode, ${sources.length} modules`,
  );

  const problems = sources
    .filter((source) => /^\/?(dev|tests)\//.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.some((source) => /^\/?lib\/register-app\.tsx$/.test(source))) {
    problems.push('source map paths are not relative to the repository root');
  }
  if (readFileSync(bytecodePath).includes(testPassword))
    problems.push('contains the test password');
  if (size > MAX_BYTECODE_BYTES) problems.push(`exceeds ${formatMegabytes(MAX_BYTECODE_BYTES)}`);
  return problems.map((problem) => `${platform} bundle: ${problem}`);
}

execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    // As in the native release builds, this moves the debug data out of the bytecode.
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  {
    env: {
      ...process.env,
      ...expoEnvironment,
      EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://api.wardline.example',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

const problems = ['ios', 'android'].flatMap(checkBundle);
for (const problem of problems) console.error(problem);
if (problems.length > 0) process.exitCode = 1;
