// Builds both phones' release bundles as the native builds would, with no SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { missingGlobals } from './hermesGlobals.js';
import { bytecodePath, fromRoot } from './paths.js';

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const run = (file, ...args) =>
  execFileSync(file, args, { cwd: fromRoot(''), stdio: ['ignore', 'ignore', 'inherit'] });

for (const platform of ['android', 'ios']) {
  mkdirSync(fromRoot(`build/${platform}`), { recursive: true });
  const bundle = fromRoot(`build/${platform}/index.bundle`);
  const bytecode = bytecodePath(platform);
  run(
    process.execPath,
    fromRoot('node_modules/react-native/cli.js'),
    'bundle',
    ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...[
      '--entry-file',
      'index.js',
      '--bundle-output',
      bundle,
      '--assets-dest',
      fromRoot(`build/${platform}`),
    ],
  );
  run(
    fromRoot(`node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`),
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecode,
    bundle,
  );

  const missing = missingGlobals(readFileSync(bundle, 'utf8'));
  if (missing.length > 0) {
    console.error(`The ${platform} bundle uses globals that phones lack:\n${missing.join('\n')}`);
    process.exitCode = 1;
  }
  console.log(`${platform}: ${(statSync(bytecode).size / 1e6).toFixed(2)} MB of bytecode`);
}
