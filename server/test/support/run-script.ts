import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { waitUntil } from './wait-until.js';

/** Runs an entry point in a child process, and collects its standard output and error. */
export function startScript(path, environment, args = []) {
  const child = spawn(process.execPath, ['--import', '@oxc-node/core/register', path, ...args], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const script = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (script.output += text));
  }
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await script.exitCode;
  });
  return script;
}

export async function runScript(path, environment, args) {
  const script = startScript(path, environment, args);
  return { exitCode: await script.exitCode, output: script.output };
}

export async function startServer(environment) {
  const script = startScript('src/main.ts', environment);
  const [, url] = await waitUntil(() => /listening at (\S+)/.exec(script.output));
  return Object.assign(script, { url });
}

export async function postNearby(url, body, headers = {}) {
  const response = await fetch(`${url}/places/nearby`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  await response.arrayBuffer();
  return response.status;
}

export function waitUntilDraining({ url }) {
  return waitUntil(() =>
    fetch(`${url}/health`).then(
      ({ ok }) => !ok,
      () => true,
    ),
  );
}
