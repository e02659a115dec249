import { WORDS } from '@racord/domain/wording/languages';

import { accounts } from './accounts';
import { basics } from './basics';
import { finding } from './finding';
import { requests } from './requests';
import { working } from './working';

export const en = { ...WORDS.en, ...basics, ...accounts, ...finding, ...requests, ...working };
