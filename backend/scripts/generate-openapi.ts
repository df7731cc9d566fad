import { writeFile } from 'node:fs/promises';

import { createDocument } from 'zod-openapi';

import { apiModules } from '../src/api-modules.js';

const document = createDocument(
  {
    openapi: '3.1.0',
    info: { title: 'Dogear API', version: '1.0.0' },
    paths: Object.fromEntries(apiModules.flatMap(({ paths }) => Object.entries(paths))),
    components: {
      schemas: Object.fromEntries(
        apiModules.flatMap(({ schemas = {} }) => Object.entries(schemas)),
      ),
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    },
  },
  {
    // Without this difference, a schema has one component for both requests and responses.
    override: ({ jsonSchema }) => {
      if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
    },
  },
);

const outputUrl = new URL('../openapi.json', import.meta.url);
await writeFile(outputUrl, `${JSON.stringify(document, null, 2)}\n`);
