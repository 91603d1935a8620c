import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { StartupFailure } from '../errors/startup-failure';

const graceMilliseconds = 20_000;

export async function listen(port: number, app: RequestListener): Promise<Server> {
  const server = createServer(app).listen(port);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartupFailure(
      `Cannot listen on port ${port} (${error.code}). Free it, or set PORT.`,
    );
  });
  return server;
}

/** Lets the requests under way finish, and cuts those that outlast the grace. */
export async function closeServer(server: Server): Promise<void> {
  setTimeout(() => server.closeAllConnections(), graceMilliseconds).unref();
  await once(server.close(), 'close');
}
