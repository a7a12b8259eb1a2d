import { readFileSync } from 'node:fs';
import { TEST_PASSPHRASE } from './certificateFixtures';
import { runCommand, type setUpTemporaryDirectory } from './commands';

type Directory = ReturnType<typeof setUpTemporaryDirectory>;

export async function runOpenssl(...args: string[]) {
  const { exitCode, stdout, stderr } = await runCommand('openssl', args);
  if (exitCode !== 0) throw new Error(`openssl ${args[0]} exited with ${exitCode}: ${stderr}`);
  return stdout;
}

async function createKeyPair(directory: Directory, name: string, requestArgs: string[]) {
  const [keyPath, certificatePath] = [directory.getPath(`${name}.key`), directory.getPath(`${name}.crt`)];
  await runOpenssl(
    'req',
    '-x509',
    '-nodes',
    '-subj',
    `/CN=${name}`,
    '-keyout',
    keyPath,
    '-out',
    certificatePath,
    ...requestArgs,
  );
  return { keyPath, certificatePath };
}

/** `keyOptions` follow `openssl req -newkey`, and `exportOptions` follow `openssl pkcs12 -export`. */
export async function exportOpensslPkcs12(
  directory: Directory,
  keyOptions: string,
  exportOptions: string,
  passphrase = TEST_PASSPHRASE,
) {
  const { keyPath, certificatePath } = await createKeyPair(directory, 'Signer', ['-newkey', ...keyOptions.split(' ')]);
  const outputPath = directory.getPath('signer.p12');
  const fileArgs = ['-inkey', keyPath, '-in', certificatePath, '-out', outputPath];
  await runOpenssl('pkcs12', '-export', ...fileArgs, '-passout', `pass:${passphrase}`, ...exportOptions.split(' '));
  return new Uint8Array(readFileSync(outputPath));
}

export async function createOpensslAuthority(directory: Directory, keyOptions = 'rsa:2048') {
  const requestArgs = ['-newkey', ...keyOptions.split(' '), '-addext', 'extendedKeyUsage=critical,timeStamping'];
  const { keyPath, certificatePath } = await createKeyPair(directory, 'Authority', requestArgs);
  const settings = [
    `serial=${directory.writeFile('serial', '01')}`,
    'signer_digest=sha512',
    'default_policy=1.2.3.4',
    'digests=sha256',
  ];
  const configPath = directory.writeFile('tsa.cnf', ['[tsa]', 'default_tsa=test', '[test]', ...settings].join('\n'));
  return {
    certificatePath,
    async createResponse(request: Uint8Array) {
      const responsePath = directory.getPath('response.tsr');
      const fileArgs = ['-queryfile', directory.writeFile('request.tsq', request), '-out', responsePath];
      await runOpenssl(
        'ts',
        '-reply',
        '-config',
        configPath,
        '-signer',
        certificatePath,
        '-inkey',
        keyPath,
        ...fileArgs,
      );
      return readFileSync(responsePath);
    },
  };
}
