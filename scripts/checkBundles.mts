import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 5_500_000;
const FORBIDDEN_SOURCE = /^(dev|test|e2e)\/|^src\/.*__tests__\/|\.stories\.|storybook/i;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const projectDirectory = path.join(import.meta.dirname, '..');
const hermescPath = path.join(
  projectDirectory,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_PATHS[process.platform] ?? 'linux64-bin/hermesc',
);

function buildBundle(platform: string, bundlePath: string): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // As in the native release builds, which leave minification to hermesc.
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { cwd: projectDirectory, stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function listSources(bundlePath: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  return sources.map(source =>
    path
      .relative(projectDirectory, path.resolve(projectDirectory, source))
      .replaceAll(path.sep, '/'),
  );
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Prints the sizes, and returns the problems found. */
function checkBundle(platform: string, outputDirectory: string): string[] {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  buildBundle(platform, bundlePath);
  execFileSync(
    hermescPath,
    ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );

  const sources = listSources(bundlePath);
  const bytecodeBytes = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${sources.length} modules, ${formatMegabytes(statSync(bundlePath).size)} of JavaScript, ${formatMegabytes(bytecodeBytes)} of bytecode`,
  );

  const problems = sources
    .filter(source => FORBIDDEN_SOURCE.test(source))
    .map(source => `the bundle contains ${source}`);
  if (!sources.includes('src/App.tsx')) problems.push('the source map does not list src/App.tsx');
  if (bytecodeBytes > MAX_BYTECODE_BYTES)
    problems.push(`the bytecode exceeds ${formatMegabytes(MAX_BYTECODE_BYTES)}`);
  return problems.map(problem => `${platform}: ${problem}`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'earshot-bundles-'));
try {
  const problems = ['ios', 'android'].flatMap(platform => checkBundle(platform, outputDirectory));
  problems.forEach(problem => console.error(problem));
  if (problems.length > 0) process.exitCode = 1;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
