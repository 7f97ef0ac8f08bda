import { extname } from 'node:path';
import staticFiles from '@fastify/static';
import { forAnyone, type Api } from './api';

// Expo's web build sets styles inline. Nothing upgrades to https, since a phone reaches the demo by plain http.
const CONTENT_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "font-src 'self' data:",
  "media-src 'self' blob: https: http:",
  "object-src 'none'",
  "base-uri 'self'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the app's web build at /app/, where any address that is not a file is one of its screens. */
export async function serveWebApp(api: Api, root: string): Promise<void> {
  await api.register(async (scope) => {
    await scope.register(staticFiles, { root, serve: false });
    const options = { config: forAnyone, schema: { hide: true } };
    for (const path of ['/', '/app']) scope.get(path, options, (_request, reply) => reply.redirect('/app/'));

    scope.get<{ Params: { '*': string } }>('/app/*', options, ({ params }, reply) => {
      const file = extname(params['*']) ? params['*'] : 'index.html';
      const caching = HASHED_NAME.test(file) ? { maxAge: '1y', immutable: true } : { maxAge: 0 };
      return reply.header('content-security-policy', CONTENT_POLICY).sendFile(file, caching);
    });
  });
}
