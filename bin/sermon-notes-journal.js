#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

const DEFAULT_PORT = '4316';
const HELP = `Usage: sermon-notes-journal [--port <number>]

Serves Sermon Notes Journal to this computer only, and prints its address.

  --port <number>  The port to use (default ${DEFAULT_PORT}). A browser keeps a separate journal
                   for each address, so use the same port every time.
  --help           Show this text.`;

function fail(message) {
  console.error(message);
  process.exit(1);
}

function readOptions() {
  try {
    return parseArgs({
      options: {
        port: { type: 'string', default: DEFAULT_PORT },
        help: { type: 'boolean', short: 'h' },
      },
    }).values;
  } catch (error) {
    return fail(`${error.message}\n\n${HELP}`);
  }
}

const { port, help } = readOptions();
if (help) {
  console.log(HELP);
  process.exit(0);
}
if (!/^\d+$/.test(port) || Number(port) > 65535)
  fail(`--port must be a number from 0 to 65535, not "${port}".`);

const app = fileURLToPath(new URL('../dist', import.meta.url));
if (!existsSync(`${app}/index.html`))
  fail('The app has not been built. Run "npm run build:web" first.');

// `dev` reads each file when it is asked for, so that a new build is served without a restart.
const files = sirv(app, { dev: true, etag: true });
const server = createServer((request, response) =>
  files(request, response, () => {
    // Addresses such as /bible/WEB/John.3 are the app's own pages, though they look like files.
    request.url = request.url.startsWith('/assets/') ? request.url : '/index.html';
    files(request, response);
  }),
);
server.on('error', (error) =>
  fail(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is in use. If the app is already running, open http://localhost:${port}/. Another --port would hold a separate journal.`
      : `Could not listen on port ${port}: ${error.message}`,
  ),
);
server.listen(Number(port), '127.0.0.1', () =>
  console.log(`Sermon Notes Journal: http://localhost:${server.address().port}/`),
);
