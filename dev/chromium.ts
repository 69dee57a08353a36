import { execSync } from 'node:child_process';

/** Prefers the headless shell, which runs the tests about a quarter faster than the full browser. */
export function findChromiumPath(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium-headless-shell || command -v chromium', { encoding: 'utf8' }).trim()
  );
}
