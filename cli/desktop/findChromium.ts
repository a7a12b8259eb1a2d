import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'microsoft-edge'];
const MACOS_APPLICATION_NAMES = ['Chromium', 'Google Chrome', 'Microsoft Edge'];
const WINDOWS_PATHS = [
  'Chromium/Application/chrome.exe',
  'Google/Chrome/Application/chrome.exe',
  'Microsoft/Edge/Application/msedge.exe',
];

function listCandidatePaths(): string[] {
  const searchDirectories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const programDirectories: (string | undefined)[] = [
    process.env.LOCALAPPDATA,
    process.env.PROGRAMFILES,
    `${process.env.PROGRAMFILES} (x86)`,
  ];
  return [
    ...COMMAND_NAMES.flatMap((name) => searchDirectories.map((directory) => path.join(directory, name))),
    ...MACOS_APPLICATION_NAMES.map((name) => `/Applications/${name}.app/Contents/MacOS/${name}`),
    ...WINDOWS_PATHS.flatMap((name) => programDirectories.map((directory = '') => path.join(directory, name))),
  ].filter(path.isAbsolute);
}

/** Returns CHROMIUM_PATH, or the executable of an installed Chromium, Chrome or Edge. */
export function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? listCandidatePaths().find(existsSync);
  if (!executablePath)
    throw new Error('Chromium was not found: install Chromium, Chrome or Edge, or set CHROMIUM_PATH');
  return executablePath;
}
