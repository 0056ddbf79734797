import type { Network } from '@/services/deviceServices';

import { calculateRetryDelayMs } from './retryDelay';

/** The server closes with 4000 plus an HTTP status when it refuses the token. */
const FIRST_REFUSAL_CODE = 4000;

/** Keeps a socket to the server open, and calls `onSignal` whenever a pull is due. */
export class LiveSocket {
  private socket: WebSocket | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly network: Pick<Network, 'createSocket'>,
    private readonly apiUrl: string,
    private readonly token: string,
    private readonly onSignal: () => void,
  ) {}

  /** Replaces any open socket, which may have died unnoticed while the app was suspended. */
  connect(): void {
    this.disconnect();
    const socket = this.network.createSocket(`${this.apiUrl.replace(/^http/, 'ws')}/sync/live`);
    this.socket = socket;
    socket.onopen = () => socket.send(this.token);
    socket.onmessage = () => {
      this.failureCount = 0;
      this.onSignal();
    };
    // A failure is followed by `close`, which schedules the retry.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => {
      this.failureCount += 1;
      this.retryTimer = setTimeout(() => this.connect(), calculateRetryDelayMs(this.failureCount));
      if (code >= FIRST_REFUSAL_CODE) this.onSignal();
    };
  }

  disconnect(): void {
    clearTimeout(this.retryTimer);
    if (!this.socket) return;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }
}
