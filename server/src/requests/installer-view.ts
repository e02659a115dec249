/** Requests as an installer sees them. Contact details go only to those whom `seesContact` names. */
import type {
  AreaRequest,
  ContactDetails,
  ContactRequest,
  InstallerRequest,
} from '@racord/domain/schemas/requests';
import { seesContact } from '@racord/domain/transitions';
import sql from 'sql-template-tag';

import { candidateIs, PIN_AND_BASE, type PinAndBase, seenFromBase } from '../fit/standing';
import { markOpened } from '../matching/candidates';
import { Refusal } from '../platform/errors';
import type { Sequenced } from '../platform/paging';
import type { Scope } from '../platform/services';
import { applicationRows } from './applications';
import { CONTACT_COLUMNS, derivedFrom, summaryColumns, type SummaryRow } from './summary';

type AreaRow = SummaryRow &
  PinAndBase &
  Pick<AreaRequest, 'applicationCount' | 'opened' | 'earlierApplication'>;
type ContactRow = ContactDetails & Pick<ContactRequest, 'id' | 'clientName' | 'clientPhone'>;

/** Those of these requests that the installer is no stranger to, in the order given. */
export async function areaRequests(
  scope: Scope,
  installerId: string,
  ids: string[],
): Promise<(AreaRequest & SummaryRow)[]> {
  if (ids.length === 0) return [];
  const rows = await scope.db.rows<AreaRow>(sql`
    SELECT ${summaryColumns(scope.now, installerId)}, ${PIN_AND_BASE}, ${candidateIs(sql`opened`)} AS opened,
      (SELECT count(*) FROM applications WHERE request_id = r.id AND status = 'pending') AS "applicationCount",
      (SELECT json_build_object('message', message, 'priceEstimateRon', price_estimate_ron)
        FROM applications WHERE request_id = r.repost_of AND installer_id = i.id) AS "earlierApplication"
    FROM installers i, unnest(${ids}::uuid[]) WITH ORDINALITY AS given (id, place) JOIN requests r USING (id)
    WHERE i.id = ${installerId} ORDER BY given.place`);
  const appliedTo = rows.filter(
    ({ standing: { party } }) => party === 'applicant' || party === 'assignee',
  );
  const mine = await applicationRows(
    scope,
    sql`(a.request_id, a.installer_id) IN (SELECT unnest(${appliedTo.map(({ id }) => id)}::uuid[]), ${installerId}::uuid)`,
  );
  return rows
    .filter(({ standing }) => standing.party)
    .map(({ pin, base, ...row }) => ({
      ...row,
      ...derivedFrom(scope.config, row),
      ...seenFromBase({ pin, base }),
      view: 'area',
      declined: row.standing.declined,
      myApplication: mine.find(({ requestId }) => requestId === row.id) ?? null,
    }));
}

/** Like `areaRequests`, with contact details where they are due. No others are even read. */
export async function installerRequests(
  scope: Scope,
  installerId: string,
  ids: string[],
): Promise<(InstallerRequest & Sequenced)[]> {
  const requests = await areaRequests(scope, installerId, ids);
  const due = requests.filter(({ standing }) => seesContact(standing)).map(({ id }) => id);
  if (due.length === 0) return requests;
  const contacts = await scope.db.rows<ContactRow>(sql`
    SELECT r.id, ${CONTACT_COLUMNS}, client.display_name AS "clientName", client.phone AS "clientPhone"
    FROM requests r JOIN profiles client ON client.id = r.client_id WHERE r.id = ANY (${due})`);
  return requests.map((request) => {
    const contact = contacts.find(({ id }) => id === request.id);
    return contact ? { ...request, ...contact, view: 'contact' } : request;
  });
}

export async function openInstallerRequest(
  scope: Scope,
  installerId: string,
  id: string,
): Promise<InstallerRequest> {
  const [request] = await installerRequests(scope, installerId, [id]);
  if (!request) throw new Refusal('not_found');
  if (!request.opened) await markOpened(scope, installerId, id);
  return { ...request, opened: true };
}
