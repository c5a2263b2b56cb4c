/** The state of an emulated link. A proxy reads it for each packet, so changes apply at once. */
export interface LinkConditions {
  /** Capacity from client to server. Null is unlimited. */
  uploadKbps: number | null;
  roundTripMs: number;
  /** The share of datagrams lost in each direction. TCP ignores it. */
  lossRatio: number;
  /** True passes nothing in either direction and tells neither end. */
  blackholed: boolean;
}

export interface LinkProxy {
  port: number;
  conditions: LinkConditions;
  /** Resolves to the `performance.now()` of the first TCP connection or datagram. */
  firstContactMs: Promise<number>;
  close(): Promise<void>;
}

export interface LinkProxyOptions extends Partial<LinkConditions> {
  serverPort: number;
  /** 0, the default, takes a free port. */
  listenPort?: number;
}

export const LOOPBACK_ADDRESS = '127.0.0.1';

export const CLEAN_LINK: LinkConditions = {
  uploadKbps: null,
  roundTripMs: 0,
  lossRatio: 0,
  blackholed: false,
};

/** One direction of a link: a first-in, first-out bottleneck, then half of the round trip. */
export class LinkDirection {
  private readonly deliveries: { dueMs: number; deliver: () => void }[] = [];
  private busyUntilMs = 0;

  constructor(
    private readonly conditions: LinkConditions,
    private readonly direction: 'upload' | 'download',
  ) {}

  /** How long a packet sent now would wait for the bottleneck. */
  getQueueDelayMs(): number {
    return Math.max(0, this.busyUntilMs - performance.now());
  }

  sendPacket(byteCount: number, deliver: () => void): void {
    const rateKbps = this.direction === 'upload' ? this.conditions.uploadKbps : null;
    const transmissionMs = rateKbps === null ? 0 : (byteCount * 8) / rateKbps;
    this.busyUntilMs = Math.max(this.busyUntilMs, performance.now()) + transmissionMs;
    this.deliveries.push({ dueMs: this.busyUntilMs + this.conditions.roundTripMs / 2, deliver });
    if (this.deliveries.length === 1) this.deliverDuePackets();
  }

  private deliverDuePackets(): void {
    while (this.deliveries[0]) {
      const remainingMs = this.deliveries[0].dueMs - performance.now();
      if (remainingMs > 0) {
        setTimeout(() => this.deliverDuePackets(), remainingMs).unref();
        return;
      }
      this.deliveries[0].deliver();
      this.deliveries.shift();
    }
  }
}
