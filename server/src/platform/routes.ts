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

export interface CallScope extends Scope {
  /** Where the call comes from, as limits and queues count it: an IPv4 address or an IPv6 /64. */
  network: string;
}

declare module 'fastify' {
  interface FastifyInstance {
    config: Services['config'];
  }
  interface FastifyContextConfig {
    /** Who may call the route. Left out, it is anyone signed in. */
    access?: 'public' | 'optional' | Role;
    admitsSuspended?: boolean;
    /** It answers in HTML, also when it fails. */
    isPage?: boolean;
  }
  interface FastifyRequest {
    scope: CallScope;
    /** Set only on routes that need a sign-in. */
    caller: Caller;
    /** On a route whose sign-in is optional, the caller if they have one. */
    viewer: Caller | undefined;
  }
}

export type Routes = FastifyPluginAsyncZod<Services>;

export const PUBLIC = { access: 'public' } as const;
export const PAGE = { ...PUBLIC, isPage: true } as const;
/** A public read that may depend on who asks. A stale token is served as a guest. */
export const OPTIONAL_SIGN_IN = { access: 'optional' } as const;
export const SUSPENDED_TOO = { admitsSuspended: true } as const;
export const CLIENTS = { access: 'client' } as const;
export const INSTALLERS = { access: 'installer' } as const;

export const NO_CONTENT = { 204: z.undefined().describe('Done') };
