import type { ZodObject, ZodType } from 'zod';
import type { ZodOpenApiContentObject, ZodOpenApiOperationObject } from 'zod-openapi';

import { errorResponseSchema } from './errors/error-code.js';

interface OperationDescription {
  operationId: string;
  summary: string;
  params?: ZodObject;
  query?: ZodObject;
  body?: ZodType;
  /** Omitted for an operation that answers 204. */
  response?: ZodType;
  isPublic?: boolean;
}

function describeJson(schema: ZodType): ZodOpenApiContentObject {
  return { 'application/json': { schema } };
}

/** Builds the OpenAPI entry of a JSON operation from the schemas that validate it. */
export function describeOperation(description: OperationDescription): ZodOpenApiOperationObject {
  const { operationId, summary, params, query, body, response, isPublic } = description;
  const successResponse = response
    ? { 200: { description: 'Success', content: describeJson(response) } }
    : { 204: { description: 'Success' } };

  return {
    operationId,
    summary,
    security: isPublic ? [] : [{ accessToken: [] }],
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    requestBody: body && { required: true, content: describeJson(body) },
    responses: {
      ...successResponse,
      default: { description: 'Error', content: describeJson(errorResponseSchema) },
    },
  };
}
