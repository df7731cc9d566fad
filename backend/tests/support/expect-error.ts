import { expect } from 'vitest';

export function expectError(response, status, code) {
  expect({ status: response.status, code: response.body.error?.code }).toEqual({ status, code });
}
