import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;
const running = new Set<ChildProcess>();
let nextPort = Number(process.env.CLUSTER_PORT ?? 18200);

process.on('exit', () => running.forEach(child => child.kill('SIGQUIT')));

/** Returns a port below the ephemeral range, which stays free while its service restarts. */
export function allocatePort() {
  return nextPort++;
}

/** A child process that can be stopped and started again. */
export class Service {
  /** The lines that the process has written to stdout and stderr. */
  readonly output: string[] = [];
  private child: ChildProcess;

  constructor(
    private readonly command: string[],
    private readonly options: SpawnOptions,
    private readonly checkReadiness: () => Promise<unknown>,
  ) {}

  get processId() {
    return this.child.pid;
  }

  /** Starts the process unless it runs, and waits until `checkReadiness` gives a truthy value. */
  async start() {
    if (!running.has(this.child)) {
      const child = spawn(this.command[0], this.command.slice(1), this.options);
      for (const input of [child.stdout, child.stderr]) {
        createInterface({ input }).on('line', line => this.output.push(line));
      }
      running.add(child);
      this.child = child.on('exit', () => running.delete(child));
    }
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await this.checkReadiness().catch(() => false))) {
      if (!running.has(this.child) || Date.now() > deadline) {
        throw new Error(`${this.command[0]} is not ready:\n${this.output.slice(-20).join('\n')}`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
    return this;
  }

  async stop(signal: NodeJS.Signals = 'SIGINT') {
    if (running.has(this.child)) {
      this.child.kill(signal);
      await once(this.child, 'exit');
    }
  }
}
