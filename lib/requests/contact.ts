import type { AnyRequest } from '../api/requests';
import { isAccepted } from './applications';

/** The other side's number, once an application is accepted. */
export function phoneToCall(request: AnyRequest): string | undefined {
  if (request.view === 'contact') return request.contactPhone ?? request.clientPhone ?? undefined;
  if (request.view !== 'owner') return undefined;
  return request.applications.find(isAccepted)?.installer.phone ?? undefined;
}
