import { TEST_PASSPHRASE } from '@/testing/certificateFixtures';
import { runCommand, setUpTemporaryDirectory } from '@/testing/commands';
import { PhoneEngine } from '@/testing/enginePage/PhoneEngine';
import { createOpensslAuthority, exportOpensslPkcs12 } from '@/testing/openssl';
import { createTextPdf } from '@/testing/pdfFixtures';
import { setUpTimestampServers } from '@/testing/timestampServerSetup';
import { WEB_CRYPTO, createHttpTimestampClient } from './httpTimestampClient';
import { signFile } from './signFile';

const directory = setUpTemporaryDirectory();
const startServer = setUpTimestampServers();

describe.each(['webkit', 'chromium'] as const)('through the phone transport in %s', (browserName) => {
  let engine: PhoneEngine;
  beforeAll(() => {
    engine = new PhoneEngine(browserName);
  });
  afterAll(() => engine.close());

  it.each([
    ['rsa:2048', '-legacy'],
    ['ec -pkeyopt ec_paramgen_curve:P-384', '-keypbe AES-256-CBC'],
  ])('makes a valid timestamped signature with key %s and options %s', async (keyOptions, exportOptions) => {
    const { url } = await startServer((await createOpensslAuthority(directory, keyOptions)).createResponse);
    const certificateUri = engine.addFile(await exportOpensslPkcs12(directory, keyOptions, exportOptions));

    const { uri } = await signFile(
      {
        source: { uri: engine.addFile(await createTextPdf()) },
        graphic: { kind: 'typed', text: 'Ada Moor', font: 'Caveat' },
        certificate: { uri: certificateUri, passphrase: TEST_PASSPHRASE },
        removeSignatures: false,
        outputDirectoryUri: engine.createOutputUri(),
        serverUrl: url,
      },
      {
        engine,
        timestampClient: createHttpTimestampClient({ ...WEB_CRYPTO, fetch }),
        signal: new AbortController().signal,
      },
    );

    const { reports } = await engine.run('security.verifySignatures', { source: { uri }, revisions: [] });
    expect(reports).toMatchObject([{ integrity: 'unchanged', timestamp: { authorityName: 'Authority' } }]);
    const { stdout } = await runCommand('pdfsig', ['-nocert', directory.writeFile('signed.pdf', engine.readFile(uri))]);
    expect(stdout).toContain('Signature is Valid');
  });
});
