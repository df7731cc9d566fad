import type { ApiModule } from '../shared/api-module.js';
import { startSocketServer } from './socket-server.js';
import { socketAcknowledgementSchema, socketAuthSchema } from './socket.validation.js';

export const socketModule: ApiModule = {
  paths: {},
  schemas: { SocketAuth: socketAuthSchema, SocketAcknowledgement: socketAcknowledgementSchema },
  startJobs: startSocketServer,
};
