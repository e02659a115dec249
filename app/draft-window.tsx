import {
  presetWindow,
  type TimeWindow,
  WINDOW_PRESETS,
  type WindowPreset,
  windowProblem,
} from '@racord/domain/window';
import type { ReactNode } from 'react';

import { DraftFrame } from '@/components/draft/draft-frame';
import { MomentField } from '@/components/draft/moment-field';
import { Button } from '@/components/ui/button';
import { ChoiceCard } from '@/components/ui/card';
import { type IconName, IconTile } from '@/components/ui/icon';
import { SectionTitle } from '@/components/ui/labels';
import { Column } from '@/components/ui/layout';
import { useDraftStep } from '@/hooks/use-draft-step';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import { serverNow } from '@/lib/clock';
import { tones } from '@/lib/theme/colors';

const ICONS: Record<WindowPreset, IconName> = {
  asap: 'run-fast',
  tomorrow: 'weather-sunset-up',
  flexible: 'calendar-month-outline',
  thisWeek: 'calendar-week-outline',
};

export default function DraftWindowScreen(): ReactNode {
  const { t, format } = useWords();
  const now = useNow();
  const { draft, change, next } = useDraftStep();
  const window = draft.window ?? presetWindow('tomorrow', now);
  const problem = windowProblem(window, now);
  const adjust = (changes: Partial<TimeWindow>): void =>
    change({ preset: undefined, window: { ...window, ...changes } });

  function choose(chosen: TimeWindow, preset?: WindowPreset): void {
    change({ preset, window: chosen });
    next();
  }

  return (
    <DraftFrame
      title={t('draft.window.title')}
      hint={t('draft.window.hint')}
      footer={
        <Button
          label={t('common.next')}
          disabled={problem !== undefined}
          onPress={() => choose(window, draft.preset)}
        />
      }
    >
      <Column role="radiogroup" gap="sm">
        {WINDOW_PRESETS.map((preset) => (
          <ChoiceCard
            key={preset}
            tile={<IconTile name={ICONS[preset]} look={tones.brand} />}
            title={t(`draft.window.preset.${preset}`)}
            detail={format.window(presetWindow(preset, now))}
            selected={preset === draft.preset}
            onPress={() => choose(presetWindow(preset, serverNow()), preset)}
          />
        ))}
      </Column>
      <SectionTitle title={t('draft.window.custom')} />
      <MomentField
        edge="start"
        value={window.windowStart}
        now={now}
        onChange={(windowStart) => adjust({ windowStart })}
      />
      <MomentField
        edge="end"
        value={window.windowEnd}
        now={now}
        problem={problem}
        onChange={(windowEnd) => adjust({ windowEnd })}
      />
    </DraftFrame>
  );
}
