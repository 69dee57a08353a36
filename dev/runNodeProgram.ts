import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Runs a package's script on the terminal until it exits or `signal` aborts, and adopts its exit code. */
export async function runNodeProgram(
  moduleId: string,
  args: string[],
  { signal, ...options }: SpawnOptions,
): Promise<void> {
  const child = spawn(process.execPath, [require.resolve(moduleId), ...args], {
    stdio: 'inherit',
    ...options,
  });
  signal?.addEventListener('abort', () => child.kill('SIGINT'));
  const [exitCode] = await once(child, 'exit');
  process.exitCode = exitCode ?? 1;
}
