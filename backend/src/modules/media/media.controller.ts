import type { Request, Response } from 'express';

import { HttpError } from '../../shared/errors/http-error.js';
import { getAccountContext } from '../../shared/request-context.js';
import * as mediaService from './media.service.js';
import { uploadQuerySchema, videoJobParamsSchema } from './media.validation.js';
import { receiveFile } from './upload-storage.js';
import * as videoService from './video.service.js';

function createDisconnectSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  response.once('close', () => {
    controller.abort(new HttpError(400, 'INVALID_REQUEST', 'The client closed the connection'));
  });
  return controller.signal;
}

export async function uploadMedia(request: Request, response: Response): Promise<void> {
  const { purpose } = uploadQuerySchema.parse(request.query);
  const signal = createDisconnectSignal(response);
  const upload = await receiveFile(request, response, (file) =>
    mediaService.uploadMedia(getAccountContext(request), file, purpose, signal),
  );
  response.json(upload);
}

export async function getVideoJob(request: Request, response: Response): Promise<void> {
  const { jobId } = videoJobParamsSchema.parse(request.params);
  response.json(await videoService.getVideoJob(getAccountContext(request), jobId));
}
