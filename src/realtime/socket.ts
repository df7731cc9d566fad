import { io } from 'socket.io-client';
import type { Socket } from 'socket.io-client';
import { z } from 'zod';

import { ApiError } from '@/api/ApiError';
import type { SocketAuth } from '@/api/generated/types.gen';
import { zErrorResponse, zSocketAcknowledgement } from '@/api/generated/zod.gen';

/** Longer than the backend's own timeout for a request to the network. */
const ACKNOWLEDGEMENT_TIMEOUT_MS = 20_000;

const handshakeRefusalSchema = z.object({ data: zErrorResponse });

/** Socket.IO's own reconnection is off, because it stops when a handshake refuses the token. */
export function openSocket(baseUrl: string, auth: SocketAuth): Socket {
  return io(baseUrl, { auth, transports: ['websocket'], reconnection: false, forceNew: true });
}

/** Resolves when `socket` closes, which `signal` causes. Rejects if it fails to connect. */
export function waitUntilClosed(socket: Socket, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    function closeSocket(): void {
      signal.removeEventListener('abort', closeSocket);
      socket.disconnect();
      resolve();
    }

    signal.addEventListener('abort', closeSocket);
    socket.once('disconnect', closeSocket);
    socket.once('connect_error', (error) => {
      const refusal = handshakeRefusalSchema.safeParse(error).data?.data.error;
      reject(new ApiError(refusal?.code ?? 'OFFLINE', error.message));
      closeSocket();
    });
  });
}

/** Returns the validated acknowledgement of `event`, or throws the `ApiError` that it describes. */
export async function emitRequest<Result>(
  socket: Socket,
  event: string,
  payload: unknown,
  schema: z.ZodType<Result>,
): Promise<Result> {
  const response: unknown = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck(event, payload)
    .catch(() => {
      throw new ApiError(socket.connected ? 'TIMEOUT' : 'OFFLINE', `${event} was not acknowledged`);
    });

  const acknowledgement = zSocketAcknowledgement.safeParse(response).data;
  if (acknowledgement && 'error' in acknowledgement) {
    throw new ApiError(acknowledgement.error.code, acknowledgement.error.message);
  }
  const result = acknowledgement && schema.safeParse(acknowledgement.data);
  if (result?.success) return result.data;
  throw new ApiError('INVALID_RESPONSE', `Acknowledgement of ${event} does not match its schema`);
}
