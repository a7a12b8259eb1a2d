import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '@/scripts/paths';

/** Everything that runs in the phone app outside the engine page, whose Content Security Policy allows no network. */
const APP_DIRECTORIES = [
  'app',
  'components',
  'constants',
  'domain',
  'features',
  'hooks',
  'locales',
  'platform/phone',
  'services',
];
const NETWORK_API_PATTERN =
  /\b(fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon|downloadFileAsync|uploadAsync|create(Download|Upload)\w+|getResolvedSharedPayloadsAsync|useIncomingShare)\b/;

it('names a network API only in the timestamp client', () => {
  const sourcePaths = APP_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
      .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
      .map((name) => path.join(PROJECT_DIRECTORY, directory, name)),
  );

  const matchingPaths = sourcePaths.filter((filePath) => NETWORK_API_PATTERN.test(readFileSync(filePath, 'utf8')));

  expect(matchingPaths.map((filePath) => path.basename(filePath))).toEqual([
    'phoneTimestampClient.ts',
    'httpTimestampClient.ts',
  ]);
});
