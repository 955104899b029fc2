import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server } from 'socket.io';

/** A socket.io server on loopback that echoes each event, as an acknowledgement if one is requested. */
export class EchoServer {
  url = '';
  readonly io: Server;
  readonly receivedEvents: { name: string; payload: unknown }[] = [];
  /** Returns the `Error` with which to refuse a connection, or undefined to accept it. */
  authorize: (token: string) => object | undefined = () => undefined;
  /** Returns the acknowledgement of an event, or undefined to send none. */
  acknowledge: (name: string, payload: never) => object | undefined = (_name, data) => ({ data });
  echoesEvents = true;
  private readonly httpServer;

  constructor(handleRequest?: RequestListener) {
    this.httpServer = createServer(handleRequest);
    this.io = new Server(this.httpServer, { transports: ['websocket'], serveClient: false });
    this.io.use((socket, next) => {
      const data = this.authorize(socket.handshake.auth.token);
      next(data && Object.assign(new Error('refused'), { data }));
    });
    this.io.on('connection', socket => {
      socket.onAny((name, payload, reply) => {
        this.receivedEvents.push({ name, payload });
        const acknowledgement = reply && this.acknowledge(name, payload as never);
        if (acknowledgement) {
          reply(acknowledgement);
        } else if (!reply && this.echoesEvents) {
          socket.emit(name, payload);
        }
      });
    });
  }

  async start() {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async stop() {
    const closing = this.io.close();
    this.httpServer.closeAllConnections();
    await closing;
  }
}
