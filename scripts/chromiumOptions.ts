import { execSync } from 'node:child_process';

/** Launch options for the system's Chromium: CHROMIUM_PATH, or the one on PATH. */
export function getChromiumOptions() {
  const findOnPath = () =>
    execSync('command -v chromium || command -v chromium-browser || true').toString().trim();
  const executablePath = process.env.CHROMIUM_PATH ?? findOnPath();
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-quic'] };
}
