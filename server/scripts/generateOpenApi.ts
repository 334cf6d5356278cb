import { writeFile } from 'node:fs/promises';
import { STATUS_CODES } from 'node:http';

import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';

import packageJson from '../package.json';
import { errorResponseSchema } from '../src/errors';
import type { RouteDefinition } from '../src/http/route';
import { routes } from '../src/routes';

function describeJsonContent(schema: z.ZodType): ZodContentObject {
  return { 'application/json': { schema } };
}

function describeRoute(route: RouteDefinition): RouteConfig {
  const { requestSchema, responseSchema, responseStatuses = [responseSchema ? 200 : 204] } = route;
  const content = responseSchema && describeJsonContent(responseSchema);
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    operationId: route.operationId,
    summary: route.summary,
    security: route.isPublic ? [] : [{ bearerToken: [] }],
    request: {
      params: route.paramsSchema,
      query: route.querySchema,
      body: requestSchema && { required: true, content: describeJsonContent(requestSchema) },
    },
    responses: {
      ...Object.fromEntries(responseStatuses.map(status => [status, { description: STATUS_CODES[status], content }])),
      default: { description: 'Error', content: describeJsonContent(errorResponseSchema) },
    },
  };
}

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
for (const route of routes) {
  registry.registerPath(describeRoute(route));
}

const document = new OpenApiGeneratorV31(registry.definitions, { sortComponents: 'alphabetically' }).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Quillstep API', version: packageJson.version },
});
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
