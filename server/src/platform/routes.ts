/** What every feature's `routes.ts` is made from. */
import type { Role } from '@racord/domain/schemas/accounts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Scope, Services } from './services';

export interface Caller {
  id: string;
  role: Role;
  sessionHash: string;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. Left out, it is anyone signed in. */
    access?: 'public' | Role;
  }
  interface FastifyRequest {
    scope: Scope;
    /** Not set on public routes. */
    caller: Caller;
  }
}

export type Routes = FastifyPluginAsyncZod<Services>;

export const PUBLIC = { access: 'public' } as const;
export const CLIENTS = { access: 'client' } as const;
export const INSTALLERS = { access: 'installer' } as const;

export const NO_CONTENT = { 204: z.undefined().describe('Done') };
