import { once } from 'node:events';
import { createServer } from 'node:net';
import * as z from 'zod';

const portSchema = z.coerce.number().int().min(1).max(65_535);
const portsSchema = z.object({
  PORT: portSchema.default(3000),
  APP_PORT: portSchema.default(8081),
});

export function parsePorts(env: NodeJS.ProcessEnv): { apiPort: number; appPort: number } {
  const result = portsSchema.safeParse(env);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return { apiPort: result.data.PORT, appPort: result.data.APP_PORT };
}

/** Throws an error that names `variableName` when `port` cannot be bound on `host`. */
export async function assertPortAvailable(
  port: number,
  host: string,
  variableName: string,
): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (cause) {
    throw new Error(`Port ${port} is in use. Free it, or set ${variableName} to another port.`, {
      cause,
    });
  }
  await once(server.close(), 'close');
}
