import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK_HOST } from '../addresses';
import { StartupError } from './startup-error';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findCommand(command: string): string | null {
  return which.sync(command, { nothrow: true });
}

export function assertEmulatorPrerequisites(): void {
  if (!findCommand('firebase')) {
    throw new StartupError('Missing: the Firebase CLI (`firebase` is not on PATH).');
  }
  if (!findCommand('java')) {
    throw new StartupError('Missing: Java, which the Firestore emulator needs (not on PATH).');
  }
}

export function getChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(findCommand).find(Boolean);
  if (!chromiumPath) {
    throw new StartupError('Missing: Chromium (put `chromium` on PATH, or set CHROMIUM_PATH).');
  }
  return chromiumPath;
}

export async function assertPortsAvailable(ports: Record<string, number>): Promise<void> {
  for (const [serviceName, port] of Object.entries(ports)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    try {
      await once(server, 'listening');
    } catch {
      throw new StartupError(
        `Port ${port} (${serviceName}) is in use. Stop \`npm run dev\` or the program that holds it.`,
      );
    }
    await once(server.close(), 'close');
  }
}
