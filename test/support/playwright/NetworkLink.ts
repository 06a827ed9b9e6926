import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";

/**
 * A TCP proxy between one device and the API. Disconnecting it fails that device's requests and
 * closes its WebSocket, while the preview's own files still load.
 */
export class NetworkLink {
  private isConnected = true;
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, (socket) => this.forward(socket));

  constructor(private readonly apiUrl: URL) {}

  /** Resolves to the URL that the device uses as its API address. */
  async listen(): Promise<string> {
    await once(this.server.listen(0, "127.0.0.1"), "listening");
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  connect(): void {
    this.isConnected = true;
  }

  disconnect(): void {
    this.isConnected = false;
    for (const socket of this.sockets) socket.destroy();
  }

  close(): void {
    this.disconnect();
    this.server.close();
  }

  private forward(deviceSocket: Socket): void {
    if (!this.isConnected) {
      deviceSocket.destroy();
      return;
    }
    const { hostname, port } = this.apiUrl;
    const apiSocket = connect({ host: hostname, port: Number(port), noDelay: true });
    this.pipe(deviceSocket, apiSocket);
    this.pipe(apiSocket, deviceSocket);
  }

  private pipe(source: Socket, destination: Socket): void {
    this.sockets.add(source);
    source.on("close", () => this.sockets.delete(source));
    source.on("error", () => destination.destroy());
    source.pipe(destination);
  }
}
