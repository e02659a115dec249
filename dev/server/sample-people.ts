/** The accounts of the sample data. Everyone is made up, and every address is under example.com. */
import { randomUUID } from 'node:crypto';

import { findCity } from '@racord/domain/places/register';
import type { Role } from '@racord/domain/schemas/accounts';
import type { InstallerInput } from '@racord/domain/schemas/installers';
import sql from 'sql-template-tag';

import { hashSecret } from '../../server/src/auth/hashing';
import { saveSchedule } from '../../server/src/availability/save-schedule';
import type { Caller } from '../../server/src/platform/routes';
import type { Scope } from '../../server/src/platform/services';
import { publishProfile } from '../../server/src/publishing/publish-profile';
import type { Population } from './population';

export const SAMPLE_PASSWORD = 'racord-dev';

export const SAMPLE_LOGINS = {
  client: 'client@example.com',
  installer: 'instalator@example.com',
  company: 'firma@example.com',
  inactive: 'concediu@example.com',
};

export const SAMPLE_TOWN = findCity('CJ', 'Cluj-Napoca');

const DESCRIPTIONS = [
  'Lucrez de peste zece ani în case și apartamente. Vin cu sculele și piesele uzuale și las curat.',
  'Intervenții rapide, montaj și revizii. Spun prețul înainte să încep și ofer garanție.',
  'Instalații noi și reparații, de la o garnitură până la o casă întreagă.',
];

/** Nobody uses the sample installers' accounts, so their last use is put far in the future. */
export function keepSamplesPublished({ db }: Scope): Promise<void> {
  return db.run(sql`
    UPDATE installers i SET last_used_at = '3000-01-01' FROM profiles p
    WHERE p.id = i.id
      AND (p.email LIKE 'exemplu-%@example.com' OR p.email = ANY (${Object.values(SAMPLE_LOGINS)}))`);
}

export class SamplePeople {
  private readonly knownHash = hashSecret(SAMPLE_PASSWORD, 'samples');
  private readonly unknownHash = hashSecret(randomUUID(), 'samples');
  private count = 0;

  constructor(
    private readonly scope: Scope,
    private readonly population: Population,
  ) {}

  /** Only an account that is given an e-mail address can be signed in to. */
  async account(
    role: Role,
    email?: string,
  ): Promise<Caller & { displayName: string; phone: string }> {
    const { person } = this.population.faker;
    const displayName = `${person.firstName(role === 'installer' && this.population.chance(0.85) ? 'male' : undefined)} ${person.lastName()}`;
    const phone = `+40700${String(++this.count).padStart(6, '0')}`;
    const { id } = await this.scope.db.one<{ id: string }>(sql`
      INSERT INTO profiles (role, display_name, phone, language, email, email_confirmed, password_hash, created_at)
      VALUES (${role}, ${displayName}, ${phone}, 'ro', ${email ?? `exemplu-${this.count}@example.com`},
        ${email !== undefined}, ${await (email ? this.knownHash : this.unknownHash)}, ${this.scope.now})
      RETURNING id`);
    return { id, role, displayName, phone, sessionHash: '' };
  }

  async installer(fields: Partial<InstallerInput> = {}, email?: string): Promise<Caller> {
    const { population, scope } = this;
    const { helpers, person } = population.faker;
    const account = await this.account('installer', email);
    const firm = `${person.lastName()} ${helpers.arrayElement(['Instal', 'Termo', 'Service'])}`;
    const kind = fields.kind ?? (population.chance(0.3) ? 'company' : 'person');
    await publishProfile(scope, account.id, {
      ...population.pin(),
      ...population.trade(),
      kind,
      displayName: kind === 'company' ? firm : account.displayName,
      companyName: `${firm} SRL`,
      phone: account.phone,
      description: helpers.arrayElement(DESCRIPTIONS),
      ...fields,
    });
    const [startMin, endMin] = helpers.arrayElement<[number, number]>([
      [480, 1020],
      [420, 1200],
      [0, 1440],
    ]);
    const days = endMin === 1440 ? [0, 1, 2, 3, 4, 5, 6] : [1, 2, 3, 4, 5];
    await saveSchedule(
      scope,
      account.id,
      days.map((weekday) => ({ weekday, startMin, endMin })),
    );
    return account;
  }
}
