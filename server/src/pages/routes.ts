/** The public pages, which people open in a browser. */
import { createRequire } from 'node:module';
import { dirname } from 'node:path';

import formbody from '@fastify/formbody';
import files from '@fastify/static';
import { z } from 'zod';

import { PUBLIC, type Routes } from '../platform/routes';
import { accountDeletionPages } from './account-deletion';
import { documentPages } from './documents';
import { homePage } from './home';
import { mailLinkPages } from './mail-links';
import { passwordResetPages } from './password-reset';
import { supportPages } from './support';

const FONT_FOLDER = dirname(createRequire(import.meta.url).resolve('@fontsource-variable/geist'));
const fontFile = z.object({ '*': z.string().regex(/^(index\.css|files\/[\w-]+\.woff2)$/) });

const PAGES = [
  homePage,
  documentPages,
  supportPages,
  accountDeletionPages,
  passwordResetPages,
  mailLinkPages,
];

export const pageRoutes: Routes = async (app, services) => {
  await app.register(files, { root: FONT_FOLDER, serve: false, maxAge: '30d' });
  app.get(
    '/font/*',
    { config: PUBLIC, schema: { hide: true, params: fontFile } },
    ({ params }, reply) => reply.sendFile(params['*']),
  );

  await app.register(formbody);
  for (const pages of PAGES) await app.register(pages, services);
};
