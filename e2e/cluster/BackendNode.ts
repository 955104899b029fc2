import { allocatePort, Service } from './Service';

export const BACKEND_BINARY = 'build/cluster/fivestack';

/** One `fivestack serve` process. */
export class BackendNode {
  readonly port = allocatePort();
  readonly url = `http://127.0.0.1:${this.port}`;
  private readonly metricsAddress = `127.0.0.1:${allocatePort()}`;
  readonly service: Service;

  constructor(settings: Record<string, string>) {
    const addresses = {
      LISTEN_ADDRESS: `127.0.0.1:${this.port}`,
      METRICS_ADDRESS: this.metricsAddress,
    };
    this.service = new Service(
      [BACKEND_BINARY, 'serve'],
      { env: { ...settings, ...addresses } },
      async () => (await fetch(`${this.url}/readyz`)).ok,
    );
  }

  /** Returns the value of a Prometheus series, or 0 when the series does not exist yet. */
  async readMetric(series: string) {
    const text = await (await fetch(`http://${this.metricsAddress}/metrics`)).text();
    const line = text.split('\n').find(candidate => candidate.startsWith(`${series} `));
    return Number(line?.slice(series.length) ?? 0);
  }

  /** Sends JSON, or a Buffer as it is, and returns the JSON reply. An error status rejects. */
  async call(method: string, path: string, token?: string, body?: object) {
    const isFile = Buffer.isBuffer(body);
    const response = await fetch(this.url + path, {
      method,
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': isFile ? 'application/octet-stream' : 'application/json',
      },
      body: isFile ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }
}
