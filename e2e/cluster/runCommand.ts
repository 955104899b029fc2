import { execFile, type ExecFileOptions } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs a program to its end and returns its stdout. A non-zero exit code rejects. */
export async function runCommand(
  [program, ...args]: string[],
  { input, ...options }: ExecFileOptions & { input?: string } = {},
) {
  const result = promisify(execFile)(program, args, { maxBuffer: 256 << 20, ...options });
  result.child.stdin.end(input);
  const { stdout } = await result.catch(error => {
    throw new Error(`${error.message}${error.stdout}`);
  });
  return String(stdout).trim();
}
