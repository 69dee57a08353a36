import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

export type RunningServer = { stop(): Promise<void> };

export async function startHttpServer(
  listener: RequestListener,
  host: string,
  port: number,
): Promise<RunningServer> {
  const server = createServer(listener).listen(port, host);
  await once(server, 'listening');
  return {
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
