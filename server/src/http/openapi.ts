import { problemSchema } from '@detention/core';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../../package.json' with { type: 'json' };
import type { App } from './types';

export const NO_CONTENT = { 204: z.undefined().describe('Done') };

export async function describeApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Detention Pay API', version: manifest.version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema = {}, route, ...rest }) {
      const described = {
        ...schema,
        body: route.config?.formSchema ?? schema.body,
        security: route.config?.public ? [] : [{ accessToken: [] }],
        response: { ...(schema.response as object), default: problemSchema },
      };
      return jsonSchemaTransform({ ...rest, route, schema: described });
    },
  });
  app.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, () => app.swagger());
}
