import type { NextFunction, Request, Response } from 'express';
import onHeaders from 'on-headers';

export const SERVER_TIME_HEADER = 'X-Server-Time';

/** Reports the time of sending, in epoch milliseconds, from which a device corrects its clock. */
export function setServerTime(_request: Request, response: Response, next: NextFunction): void {
  onHeaders(response, () => {
    response.setHeader(SERVER_TIME_HEADER, Date.now());
  });
  next();
}
