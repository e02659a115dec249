import type { Category } from '@racord/domain/categories';
import type { ReactNode } from 'react';

import { type IconName, IconTile } from '@/components/ui/icon';
import { tones } from '@/lib/theme/colors';

const ICONS: Record<Category, IconName> = {
  thermal: 'radiator',
  sanitary: 'shower',
  ventilation: 'fan',
  water: 'water-pump',
  electrical: 'lightning-bolt-outline',
  renewable: 'solar-power-variant-outline',
  post_install_repair: 'format-paint',
};

export function CategoryTile({ category, size }: { category: Category; size?: number }): ReactNode {
  // A newer server may know a category that this app does not.
  if (!(category in ICONS))
    return <IconTile name="wrench-outline" size={size} look={tones.neutral} />;
  return (
    <IconTile name={ICONS[category]} size={size} look={{ text: 'onCategory', fill: category }} />
  );
}
