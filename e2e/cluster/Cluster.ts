import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { BACKEND_BINARY, BackendNode } from './BackendNode';
import { runCommand } from './runCommand';
import { Service } from './Service';
import { Storage } from './Storage';
import { TcpProxy } from './TcpProxy';

const REQUEST_CONCURRENCY = 50;

export type Account = { id: string; token: string; refreshToken: string };

/** Production backend processes with private storage, and stand-ins for S3 and SMTP. */
export class Cluster {
  readonly storage = new Storage();
  readonly nodes: BackendNode[] = [];
  s3: TcpProxy;
  smtp: TcpProxy;
  private settings: Record<string, string>;
  private readonly standIns: Service = new Service(
    ['build/cluster/standins', join(this.storage.directory, 'objects')],
    {},
    async () => this.standIns.output.length > 0,
  );

  /** Only the send rate limit differs from the defaults. */
  async start(nodeCount: number) {
    const packages = ['./cmd/fivestack', './dev/standins'];
    await runCommand(['go', '-C', 'backend', 'build', '-o', '../build/cluster/', ...packages]);
    await Promise.all([this.storage.start(), this.standIns.start()]);
    const standInSettings = JSON.parse(this.standIns.output[0]);
    this.s3 = await new TcpProxy([Number(new URL(standInSettings.S3_ENDPOINT).port)]).start();
    this.smtp = await new TcpProxy([Number(standInSettings.SMTP_PORT)]).start();
    this.settings = {
      ...standInSettings,
      DATABASE_URL: `${this.storage.databaseUrl}?pool_max_conns=16`,
      REDIS_URL: this.storage.redisUrl,
      PUBLIC_URL: 'https://fivestack.example',
      TOKEN_SECRET: randomUUID(),
      S3_ENDPOINT: `http://127.0.0.1:${this.s3.port}`,
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: `${this.smtp.port}`,
      SMTP_SECURITY: 'none',
      SMTP_FROM: 'no-reply@fivestack.example',
      TURN_URLS: 'turn:127.0.0.1:3478',
      TURN_SECRET: randomUUID(),
      RATE_LIMIT_MESSAGE_SEND: '1000/1s',
    };
    await runCommand([BACKEND_BINARY, 'migrate'], { env: this.settings });
    for (let index = 0; index < nodeCount; index += 1) {
      this.nodes.push(new BackendNode(this.settings));
    }
    await this.startNodes();
    return this;
  }

  /** Starts the nodes that are stopped, and waits until all are ready. */
  async startNodes() {
    await Promise.all(this.nodes.map(node => node.service.start()));
  }

  async stopNodes() {
    await Promise.all(this.nodes.map(node => node.service.stop()));
  }

  async stop() {
    await Promise.all([this.stopNodes(), this.standIns.stop()]);
    this.s3?.stop();
    this.smtp?.stop();
    await this.storage.stop();
  }

  listEmails(recipient: string) {
    const lines = this.standIns.output.filter(line => line.includes(`"to":"${recipient}"`));
    return lines.map(line => JSON.parse(line));
  }

  /** Inserts users with one session each, which is faster than sending each a sign-in code. */
  async createAccounts(count: number) {
    const accounts: Account[] = JSON.parse(
      await this.storage.executeSql(`
        WITH new_users AS (
          INSERT INTO users (email, username, locale, created_at)
          SELECT 'player' || n || '@example.com', 'player' || n, 'en', now()
          FROM (SELECT count(*) AS last FROM users) existing, generate_series(last + 1, last + ${count}) n
          RETURNING id
        ), new_sessions AS (
          INSERT INTO sessions (user_id, device_name, created_at, expires_at)
          SELECT id, 'Test', now(), now() + interval '1 day' FROM new_users
          RETURNING id, user_id, expires_at
        ), tokens AS (
          INSERT INTO refresh_tokens (token_hash, session_id, generation, expires_at)
          SELECT sha256(id::text::bytea), id, 0, expires_at FROM new_sessions
        )
        SELECT json_agg(json_build_object('id', user_id, 'refreshToken', id)) FROM new_sessions`),
    );
    await this.storage.executeSql('ANALYZE users, sessions, refresh_tokens');
    for (let start = 0; start < count; start += REQUEST_CONCURRENCY) {
      const group = accounts.slice(start, start + REQUEST_CONCURRENCY);
      await Promise.all(group.map(account => this.refreshAccount(account)));
    }
    return accounts;
  }

  /** Creates a server of the first account, with all the others as members. */
  async createServer([owner, ...members]: Account[]) {
    const creation = { clientId: randomUUID(), name: 'Squad' };
    const { id, channels } = await this.nodes[0].call('POST', '/servers', owner.token, creation);
    await this.storage.executeSql(`
      INSERT INTO memberships (server_id, user_id, joined_at)
      SELECT '${id}', unnest('{${members.map(member => member.id)}}'::uuid[]), now();
      UPDATE servers SET member_count = ${members.length + 1} WHERE id = '${id}'`);
    const findChannelId = (type: string) => channels.find(channel => channel.type === type).id;
    return { id, channelId: findChannelId('text'), voiceChannelId: findChannelId('voice') };
  }

  private async refreshAccount(account: Account) {
    const { refreshToken } = account;
    const tokens = await this.nodes[0].call('POST', '/auth/refresh', undefined, { refreshToken });
    Object.assign(account, { token: tokens.accessToken, refreshToken: tokens.refreshToken });
  }
}
