import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { serveWebApp } from '../src/http/web-app';
import { useServer } from './support/harness';

const folder = mkdtempSync(join(tmpdir(), 'hiring-web-'));
const script = { name: `index-${'a1'.repeat(16)}.js`, text: 'console.log(1);'.repeat(500) };
mkdirSync(join(folder, 'web'));
writeFileSync(join(folder, 'web/index.html'), '<p>App</p>');
writeFileSync(join(folder, 'web', script.name), script.text);
writeFileSync(join(folder, 'outside.txt'), 'Private');
afterAll(() => rmSync(folder, { recursive: true }));

const server = useServer({ extend: ({ api }) => serveWebApp(api, join(folder, 'web')) });
const get = (url: string) => server.api.inject({ url, headers: { 'accept-encoding': 'gzip' } });

test("the root leads to the app, and each screen's address opens it with security headers", async () => {
  expect((await get('/')).headers.location).toBe('/app/');
  for (const url of ['/app/', '/app/jobs/7?filter=new']) {
    const { rawPayload, headers } = await get(url);
    expect(String(headers['content-encoding'] ? gunzipSync(rawPayload) : rawPayload)).toBe('<p>App</p>');
    expect(headers).toMatchObject({
      'cache-control': 'public, max-age=0',
      'x-content-type-options': 'nosniff',
    });
    expect(headers['content-security-policy']).toMatch(/^default-src 'self';.*frame-ancestors 'none'$/);
  }
});

test('a hashed file is compressed and cached for a year', async () => {
  const { rawPayload, headers } = await get(`/app/${script.name}`);
  expect(String(gunzipSync(rawPayload))).toBe(script.text);
  expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

test.each(['/app/missing.js', '/app/..%2Foutside.txt', '/app/%00.js', '/app/%zz', '/nothing'])(
  '%s is refused',
  async (url) => {
    const reply = await get(url);
    expect([400, 404]).toContain(reply.statusCode);
    expect(Object.keys(reply.json())).toEqual(['code', 'message']);
  },
);
