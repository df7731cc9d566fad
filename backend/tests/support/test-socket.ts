import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

import { backendUrl } from './test-backend.js';

/** Resolves to a socket that stays open until the test ends. Rejects with the handshake's error. */
export function connectSocket(accessToken, options) {
  const socket = io(backendUrl, {
    transports: ['websocket'],
    auth: { accessToken },
    forceNew: true,
    reconnection: false,
    ...options,
  });
  onTestFinished(() => void socket.disconnect());
  return new Promise((resolve, reject) => {
    socket.on('connect', () => resolve(socket));
    socket.on('connect_error', reject);
  });
}

/** Returns an array that receives the payload of each later `event`. */
export function recordEvents(socket, event) {
  const payloads = [];
  socket.on(event, (payload) => payloads.push(payload));
  return payloads;
}
