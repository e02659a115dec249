import { WORDS } from '@racord/domain/wording/languages';

import { accounts } from './accounts';
import { alerts } from './alerts';
import { basics } from './basics';
import { errors } from './errors';
import { finding } from './finding';
import { posting } from './posting';
import { requests } from './requests';
import { trust } from './trust';
import { working } from './working';

export const ro = {
  ...WORDS.ro,
  ...accounts,
  ...alerts,
  ...basics,
  ...errors,
  ...finding,
  ...posting,
  ...requests,
  ...trust,
  ...working,
};
