import { startTimestampServer } from './timestampServer';

/** Returns a function that starts a server for one test of the calling Jest suite. */
export function setUpTimestampServers(): typeof startTimestampServer {
  const servers: { stopServer(): void }[] = [];
  afterEach(() => servers.splice(0).forEach((server) => server.stopServer()));
  return async (createResponse) => {
    const server = await startTimestampServer(createResponse);
    servers.push(server);
    return server;
  };
}
