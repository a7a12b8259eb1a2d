import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './paths';

export interface PackageLicense {
  name: string;
  license: string;
  text: string;
}

interface Manifest {
  name: string;
  license?: string;
  dependencies?: Record<string, string>;
}

/** Expo and React Native list their bundler and command-line tools as dependencies, but none of that code ships. */
const BUILD_TOOL_PATTERN =
  /^(@babel\/(?!runtime)|@expo\/(?!metro-runtime|log-box|dom-webview)|@react-native\/(codegen|community-cli|gradle)|@types\/|babel-|hermes-compiler|metro-source-map|yargs$)/;
const NOTICE_FILE_PATTERN = /^(licen[cs]e|notice|third.party)/i;

/** Libraries that are compiled into a package's WebAssembly, and that its own notices do not name. */
const EMBEDDED_LIBRARY_NOTICES: Record<string, string> = {
  '@embedpdf/pdfium':
    'PDFium includes FreeType (FreeType License), libjpeg-turbo (IJG and BSD-3-Clause), OpenJPEG (BSD-2-Clause), ' +
    'Little CMS (MIT), libpng, zlib and Anti-Grain Geometry. This software is based in part on the work of the ' +
    'FreeType Team and of the Independent JPEG Group.',
};

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function findPackageDirectory(name: string, directory: string): string {
  const candidate = path.join(directory, 'node_modules', name);
  return existsSync(candidate) || directory === PROJECT_DIRECTORY
    ? candidate
    : findPackageDirectory(name, path.dirname(directory));
}

function readLicense(directory: string): PackageLicense {
  const { name, license = '' } = readManifest(directory);
  const notices = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && NOTICE_FILE_PATTERN.test(entry.name))
    .map((entry) => readFileSync(path.join(directory, entry.name), 'utf8').trim());
  return { name, license, text: [...notices, EMBEDDED_LIBRARY_NOTICES[name]].filter(Boolean).join('\n\n') || license };
}

/** Returns the licence of every package that the run-time dependencies bring in, by name. */
export function collectLicenses(): PackageLicense[] {
  const directories = new Set([PROJECT_DIRECTORY]);
  for (const directory of directories) {
    const names = Object.keys(readManifest(directory).dependencies ?? {}).filter(
      (name) => !BUILD_TOOL_PATTERN.test(name),
    );
    names.forEach((name) => directories.add(findPackageDirectory(name, directory)));
  }
  directories.delete(PROJECT_DIRECTORY);
  const licensesByName = new Map([...directories].map(readLicense).map((license) => [license.name, license]));
  return [...licensesByName.values()].sort((first, second) => first.name.localeCompare(second.name));
}
