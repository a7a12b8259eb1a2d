import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import { Script } from 'node:vm';
import type { ThreadFunction } from './threadScripts';

/** V8 ignores a `cachedData` from another version of Node, and then parses the script. */
export function runThreadScript(filename: string, cachedData?: Buffer): Script {
  const script = new Script(readFileSync(filename).toString(), { filename, cachedData });
  const serveThread: ThreadFunction = script.runInThisContext();
  serveThread(createRequire(filename), pathToFileURL(filename).href);
  return script;
}
