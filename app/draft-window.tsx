import { isInOtherZone } from '@racord/domain/time';
import {
  countsFromPosting,
  presetWindow,
  shiftWindow,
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
import { AfterFirstPaint, Column } from '@/components/ui/layout';
import { useDraftStep } from '@/hooks/use-draft-step';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import { useDraft } from '@/lib/draft/state';
import { windowOf } from '@/lib/draft/steps';
import { tones } from '@/lib/theme/colors';

const ICONS: Record<WindowPreset, IconName> = {
  asap: 'lightning-bolt',
  tomorrow: 'weather-sunset-up',
  thisWeek: 'calendar-week-outline',
  flexible: 'calendar-month-outline',
};

function PresetCard({ preset, now }: { preset: WindowPreset; now: Date }): ReactNode {
  const { t, format } = useWords();
  const { draftId, change, next } = useDraftStep();
  const window = presetWindow(preset, now);
  // Yesterday's "Tomorrow" keeps its day, and so is no longer this card.
  const selected = useDraft(
    draftId,
    (draft) =>
      draft.preset === preset &&
      (countsFromPosting(preset) || draft.window?.windowEnd === window.windowEnd),
  );
  const span = { start: format.start(window.windowStart, now), end: format.end(window.windowEnd) };
  return (
    <ChoiceCard
      tile={
        <IconTile name={ICONS[preset]} look={preset === 'asap' ? tones.warning : tones.brand} />
      }
      title={t(`draft.window.preset.${preset}`)}
      detail={t(`draft.window.span.${preset}`, span)}
      selected={selected}
      onPress={() => {
        change({ preset, window, endIsSet: false });
        next();
      }}
    />
  );
}

export default function DraftWindowScreen(): ReactNode {
  const { t } = useWords();
  const now = useNow();
  const { draftId, change, next } = useDraftStep();
  const timing = useDraft(draftId, ({ preset, window, endIsSet, editing, postedAs }) => ({
    preset,
    window,
    endIsSet,
    editing,
    postedAs,
  }));
  const window = windowOf(timing, now) ?? presetWindow('tomorrow', now);
  const problem = windowProblem(window, now);
  const hint = t('draft.window.hint');

  function submit(): void {
    if (problem) return;
    change({ window });
    next();
  }

  return (
    <DraftFrame
      title={t('draft.window.title')}
      hint={isInOtherZone(now) ? `${hint} ${t('draft.window.zone')}` : hint}
      footer={<Button label={t('common.next')} onPress={submit} />}
    >
      <Column role="radiogroup" gap="sm">
        {WINDOW_PRESETS.map((preset) => (
          <PresetCard key={preset} preset={preset} now={now} />
        ))}
      </Column>
      <AfterFirstPaint>
        <SectionTitle title={t('draft.window.custom')} />
        <MomentField
          edge="start"
          value={window.windowStart}
          now={now}
          onChange={(windowStart) =>
            change({
              preset: undefined,
              window: timing.endIsSet
                ? { ...window, windowStart }
                : shiftWindow(window, windowStart),
            })
          }
        />
        <MomentField
          edge="end"
          value={window.windowEnd}
          now={now}
          problem={problem}
          onChange={(windowEnd) =>
            change({ preset: undefined, window: { ...window, windowEnd }, endIsSet: true })
          }
        />
      </AfterFirstPaint>
    </DraftFrame>
  );
}
