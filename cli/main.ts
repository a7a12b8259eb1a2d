// Imports little, so that the engine's thread starts while the commands are still loading.
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createNodeEngine } from '@/engine/hosts/node/nodeThread';
import { COMMAND_MODULES } from './commandModules';

const buildDirectory = path.dirname(fileURLToPath(import.meta.url));
const engine = createNodeEngine(buildDirectory);
const moduleName = COMMAND_MODULES.get(process.argv[2]);
try {
  if (moduleName) await engine.preloadModule(moduleName);
  const { runProgram } = await import('./runProgram');
  await runProgram({ engine, buildDirectory });
} finally {
  engine.stopThreads();
}
