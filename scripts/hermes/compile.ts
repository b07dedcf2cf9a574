import { execFileSync } from 'node:child_process';
import { devNull } from 'node:os';

const COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Throws if Hermes refuses the bundle. Optimising would take five times as long, and find nothing. */
export function compileWithHermes(bundle: string): void {
  const compiler = require.resolve(`hermes-compiler/hermesc/${COMPILERS[process.platform]}`);
  execFileSync(compiler, ['-emit-binary', '-O0', '-w', '-out', devNull, bundle]);
}
