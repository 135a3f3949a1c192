import { extname } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { notFound } from '../refusal';

export interface Sites {
  web: string;
  admin: string;
}

/** Built files whose names hold a hash of their content. */
const HASHED = /[\\/]dist[\\/](_expo|assets)[\\/]/;

/** Serves the web build and the admin. Any page address gets its site's shell, so links work. */
export async function serveSites(app: FastifyInstance, sites: Sites) {
  const options = {
    cacheControl: false,
    setHeaders(response: { setHeader: (name: string, value: string) => void }, path: string) {
      const policy = HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
      response.setHeader('cache-control', policy);
    },
  };
  await app.register(fastifyStatic, { ...options, root: sites.web });
  await app.register(fastifyStatic, {
    ...options,
    root: sites.admin,
    prefix: '/admin/',
    decorateReply: false,
  });

  app.setNotFoundHandler(({ method, url }, reply) => {
    const [path = ''] = url.split('?');
    const site = path.split('/')[1];
    if (method !== 'GET' || site === 'api' || extname(path)) throw notFound('address');
    return reply.code(200).sendFile('index.html', site === 'admin' ? sites.admin : sites.web);
  });
}
