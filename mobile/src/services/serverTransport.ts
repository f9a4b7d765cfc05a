import type { AxiosRequestConfig } from 'axios';

export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection fails to open. */
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** Carries requests and WebSocket messages to the sharing server. */
export interface ServerTransport {
  httpAdapter: AxiosRequestConfig['adapter'];
  openSocket(url: string, listener: SocketListener): Socket;
}
