/** The report that anyone can send without an account: article 16 of the Digital Services Act. */
import { LIMITS } from '@racord/domain/limits';
import { email } from '@racord/domain/schemas/accounts';
import { orBlank, requiredText, text } from '@racord/domain/schemas/fields';
import { ground } from '@racord/domain/schemas/trust';
import { z } from 'zod';

export const webReportInput = z.object({
  location: requiredText(300),
  reason: ground,
  details: requiredText(LIMITS.reportDetails),
  name: text(LIMITS.name).optional(),
  email: orBlank(email).optional(),
  goodFaith: z.literal('on'),
});
export type WebReportInput = z.output<typeof webReportInput>;
