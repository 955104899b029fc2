import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { allocatePort } from './Service';

/** Forwards loopback connections to its upstream ports in turn, and can simulate an outage. */
export class TcpProxy {
  readonly port = allocatePort();
  readonly url = `http://127.0.0.1:${this.port}`;
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, socket => this.forward(socket));
  private connectionCount = 0;

  constructor(private readonly upstreamPorts: number[]) {}

  async start() {
    if (!this.server.listening) {
      await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
    }
    return this;
  }

  /** Drops the open connections and refuses new ones. */
  stop() {
    this.server.close();
    this.sockets.forEach(socket => socket.destroy());
  }

  /** Stops writing to the open connections, and so stops reading from their upstreams. */
  pause() {
    this.sockets.forEach(socket => socket.cork());
  }

  resume() {
    this.sockets.forEach(socket => socket.uncork());
  }

  private forward(socket: Socket) {
    const port = this.upstreamPorts[this.connectionCount++ % this.upstreamPorts.length];
    this.sockets.add(socket);
    const upstream = connect({ port, host: '127.0.0.1', noDelay: true });
    pipeline(socket, upstream, socket, () => this.sockets.delete(socket));
  }
}
