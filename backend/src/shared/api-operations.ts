import type { ApiModule } from './api-module.js';

const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'] as const;

interface ApiOperation {
  method: (typeof HTTP_METHODS)[number];
  /** In Express syntax, such as `/position/:feedKey`. */
  routePath: string;
  isPublic: boolean;
}

/** Lists the operations in the OpenAPI `paths` of `modules`. */
export function listOperations(modules: Pick<ApiModule, 'paths'>[]): ApiOperation[] {
  const pathEntries = modules.flatMap(({ paths }) => Object.entries(paths));
  return pathEntries.flatMap(([path, pathItem]) =>
    HTTP_METHODS.filter((method) => pathItem[method]).map((method) => ({
      method,
      routePath: path.replaceAll(/\{(\w+)\}/g, ':$1'),
      isPublic: pathItem[method]?.security?.length === 0,
    })),
  );
}
