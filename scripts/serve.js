import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Starts the app's command on a free port. */
export async function serve(command) {
  const server = spawn(process.execPath, [command, '--port', '0'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [address] = /http\S+/.exec(await once(server.stdout, 'data'));
  return { address, stop: () => server.kill() };
}
