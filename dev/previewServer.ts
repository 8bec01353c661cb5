import { once } from 'node:events';
import { resolve } from 'node:path';

import { serve, type ServerType } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';

import { runExpo } from './expoCli';
import { createSampleServer } from './server/app';

/** Builds the Expo project in `projectDirectory`, and serves it beside the sample server. */
export async function startPreviewServer(
  projectDirectory: string,
  port: number,
): Promise<ServerType> {
  // One output directory per port lets several previews run at once.
  const root = resolve('dist', `web-${port}`);
  await runExpo(['export', '--platform', 'web', '--output-dir', root, projectDirectory]);

  const app = createSampleServer();
  // These paths contain a content hash.
  app.on('GET', ['/_expo/*', '/assets/*'], (context, next) => {
    context.header('Cache-Control', 'public, max-age=31536000, immutable');
    return next();
  });
  app.get('*', serveStatic({ root }), serveStatic({ root, path: 'index.html' }));

  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port });
  await once(server, 'listening');
  return server;
}
