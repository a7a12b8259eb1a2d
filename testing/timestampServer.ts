import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { Integer, OctetString } from 'asn1js';
import * as pki from 'pkijs';
import { createIdentity, type TestIdentity } from './certificateFixtures';

export const AUTHORITY_NAME = 'Test Time Server';

export function createAuthority() {
  const extnValue = new pki.ExtKeyUsage({ keyPurposes: ['1.3.6.1.5.5.7.3.8'] }).toSchema().toBER();
  const usage = new pki.Extension({ extnID: pki.id_ExtKeyUsage, critical: true, extnValue });
  return createIdentity({ name: AUTHORITY_NAME, extensions: [usage] });
}

/** Grants an RFC 3161 request. `overrides` replaces fields of the signed statement. */
export async function grantTimestamp(
  request: Uint8Array,
  overrides: Partial<pki.ITSTInfo> = {},
  authority?: TestIdentity,
) {
  const { certificate, privateKey } = authority ?? (await createAuthority());
  const { messageImprint, nonce } = pki.TimeStampReq.fromBER(new Uint8Array(request));
  const fields = { version: 1, policy: '1.2.3.4', serialNumber: new Integer({ value: 1 }), genTime: new Date() };
  const statement = new pki.TSTInfo({ ...fields, messageImprint, nonce, ...overrides });
  const eContent = new OctetString({ valueHex: statement.toSchema().toBER() });
  const sid = new pki.IssuerAndSerialNumber({ issuer: certificate.issuer, serialNumber: certificate.serialNumber });
  const signedData = new pki.SignedData({
    encapContentInfo: new pki.EncapsulatedContentInfo({ eContentType: pki.id_eContentType_TSTInfo, eContent }),
    signerInfos: [new pki.SignerInfo({ version: 1, sid })],
    certificates: [certificate],
  });
  await signedData.sign(privateKey, 0, 'SHA-256');
  const timeStampToken = new pki.ContentInfo({
    contentType: pki.ContentInfo.SIGNED_DATA,
    content: signedData.toSchema(),
  });
  const status = new pki.PKIStatusInfo({ status: pki.PKIStatus.granted });
  return new Uint8Array(new pki.TimeStampResp({ status, timeStampToken }).toSchema().toBER());
}

/** Starts a loopback server that records each request and answers it with the bytes from `createResponse`. */
export async function startTimestampServer(
  createResponse: (body: Uint8Array, response: ServerResponse) => Promise<Uint8Array> = (body) => grantTimestamp(body),
) {
  const requests: { method?: string; headers: IncomingHttpHeaders; body: Buffer }[] = [];
  const server = createServer(async (request, response) => {
    const body = await buffer(request);
    requests.push({ method: request.method, headers: request.headers, body });
    response.end(await createResponse(body, response));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/tsr`,
    requests,
    stopServer: () => server.close().closeAllConnections(),
  };
}
