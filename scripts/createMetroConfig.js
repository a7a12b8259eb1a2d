const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const PROJECT_DIRECTORY = path.dirname(require.resolve('../package.json'));

/** Runs the scripts that write generated/, then returns Metro's configuration for the entry point in `entryDirectory`. */
function createMetroConfig(entryDirectory, ...extraScriptPaths) {
  for (const scriptPath of ['scripts/generateAssets.ts', ...extraScriptPaths]) {
    execFileSync(process.execPath, ['--import', 'tsx', scriptPath], { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
  }
  const config = getDefaultConfig(entryDirectory);
  config.watchFolders = [PROJECT_DIRECTORY];
  config.resolver.assetExts.push('bin');
  return config;
}

module.exports = { createMetroConfig };
