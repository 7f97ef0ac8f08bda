import swagger from '@fastify/swagger';
import { errorAnswer } from '@hiring/domain/schemas/error';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { forAnyone, type Api } from './api';

/** Serves a description of every route that is added after this call. */
export async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Part-Time Hiring API', version: '1' },
      components: {
        securitySchemes: {
          employer: { type: 'http', scheme: 'bearer', description: 'An access token from sign-in' },
          companion: { type: 'http', scheme: 'bearer', description: 'COMPANION_API_KEY' },
        },
      },
    },
    transform(document) {
      const { access = 'public' } = document.route.config ?? {};
      const schema = {
        ...document.schema,
        response: { ...(document.schema?.response as object), default: errorAnswer },
        security: access === 'public' ? [] : [{ [access]: [] }],
      };
      return jsonSchemaTransform({ ...document, schema });
    },
  });
  api.get('/openapi.json', { config: forAnyone, schema: { hide: true } }, () => api.swagger());
}
