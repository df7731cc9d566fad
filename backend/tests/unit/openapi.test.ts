import { describe, expect, it } from 'vitest';

import openApiDocument from '../../openapi.json' with { type: 'json' };
import { apiModules } from '../../src/api-modules.js';
import { listOperations } from '../../src/shared/api-operations.js';

function listRoutes(router, isPublic) {
  const routes = router?.stack.flatMap(({ route }) => route ?? []) ?? [];
  return routes.flatMap(({ methods, path }) =>
    Object.keys(methods).map((method) => ({ method, routePath: path, isPublic })),
  );
}

describe('openapi.json', () => {
  it('lists exactly the routes that the modules serve', () => {
    const routes = apiModules.flatMap(({ router, publicRouter }) => [
      ...listRoutes(router, false),
      ...listRoutes(publicRouter, true),
    ]);

    expect(new Set(listOperations([openApiDocument]))).toEqual(new Set(routes));
  });
});
