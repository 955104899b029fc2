import { randomUUID } from 'node:crypto';
import { chownSync, mkdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runCommand } from './runCommand';
import { allocatePort, Service } from './Service';

/** PostgreSQL refuses to run as root. */
async function getPostgresAccount() {
  const readId = async (flag: string) => Number(await runCommand(['id', flag, 'postgres']));
  return process.getuid() === 0 ? { uid: await readId('-u'), gid: await readId('-g') } : undefined;
}

/** Private PostgreSQL and Redis processes on loopback, with durable commits, set for SSDs. */
export class Storage {
  readonly directory = join(tmpdir(), `fivestack-cluster-${randomUUID()}`);
  private readonly postgresPort = allocatePort();
  private readonly redisPort = allocatePort();
  readonly databaseUrl = `postgres://fivestack@127.0.0.1:${this.postgresPort}/postgres`;
  readonly redisUrl = `redis://127.0.0.1:${this.redisPort}`;
  postgres: Service;
  readonly redis = new Service(
    ['redis-server', '--bind', '127.0.0.1', '--port', `${this.redisPort}`, '--save', ''],
    { cwd: this.directory },
    () => this.executeRedis('PING'),
  );

  async start() {
    mkdirSync(this.directory, { mode: 0o700 });
    const binaries = await runCommand(['pg_config', '--bindir']);
    const account = await getPostgresAccount();
    if (account) {
      chownSync(this.directory, account.uid, account.gid);
    }
    const options = { ...account, cwd: this.directory };
    const initFlags = ['--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync'];
    await runCommand(
      [`${binaries}/initdb`, '-D', 'data', '-U', 'fivestack', ...initFlags],
      options,
    );
    const listenFlags = ['-h', '127.0.0.1', '-p', `${this.postgresPort}`, '-k', ''];
    this.postgres = new Service(
      [`${binaries}/postgres`, '-D', 'data', '-c', 'random_page_cost=1.1', ...listenFlags],
      options,
      () => this.executeSql('SELECT 1'),
    );
    await Promise.all([this.postgres.start(), this.redis.start()]);
    return this;
  }

  async stop() {
    await Promise.all([this.postgres?.stop(), this.redis.stop()]);
    rmSync(this.directory, { recursive: true, force: true });
  }

  executeSql(sql: string) {
    const flags = ['--quiet', '--tuples-only', '--no-align', '--set=ON_ERROR_STOP=1'];
    return runCommand(['psql', '--no-psqlrc', ...flags, this.databaseUrl], { input: sql });
  }

  async selectRows(query: string) {
    return JSON.parse(
      await this.executeSql(`SELECT coalesce(json_agg(t), '[]') FROM (${query}) t`),
    );
  }

  executeRedis(...command: string[]) {
    return runCommand(['redis-cli', '-u', this.redisUrl, ...command]);
  }
}
