import { startSocketServer } from './socket-server.js';
import { socketAcknowledgementSchema, socketAuthSchema } from './socket.validation.js';
import type { ApiModule } from '../shared/api-module.js';

export const socketModule: ApiModule = {
  paths: {},
  schemas: { SocketAuth: socketAuthSchema, SocketAcknowledgement: socketAcknowledgementSchema },
  startJobs: startSocketServer,
};
