import { Banner } from '@/design-system/banner';
import { DeferredResize } from '@/design-system/deferred-resize';
import { Gutter } from '@/design-system/gutter';
import { Metric } from '@/design-system/metric';
import { Section } from '@/design-system/section';
import type { Assessment } from '@/domain/assessment/assessment';
import { type DailyExposure, getDoseShare } from '@/domain/assessment/daily-exposure';
import { VerdictHero } from '@/features/common/results/verdict-hero';
import { useFormatter } from '@/features/common/use-formatter';

import {
  describeDailyVerdict,
  describePriorityTask,
  getShareTone,
  listAssumptions,
  listDailyFigures,
} from './assessment-text';
import { TaskRow } from './task-row';

type DailyResultProps = { assessment: Assessment; exposure: DailyExposure };

/** The verdict, the task to fix first, and every task with its share and duration. */
export function DailyResult({ assessment, exposure }: DailyResultProps) {
  const formatter = useFormatter();
  const { t, formatDuration } = formatter;
  const priority = describePriorityTask(exposure, formatter);

  return (
    <>
      <DeferredResize restartKey={exposure.durationSec}>
        <Gutter>
          <VerdictHero
            verdict={describeDailyVerdict(exposure, formatter)}
            standard={exposure.standard}
          >
            {listDailyFigures(exposure, formatter).map((figure) => (
              <Metric key={figure.label} {...figure} />
            ))}
          </VerdictHero>
          {priority && (
            <Banner
              tone={priority.tone}
              icon="target"
              title={priority.title}
              message={priority.sentences.join('\n')}
            />
          )}
        </Gutter>
      </DeferredResize>
      <Section
        title={t('assessment:tasks.title')}
        variant="heading"
        trailingText={t('assessment:perDay', { duration: formatDuration(exposure.durationSec) })}
        footnote={listAssumptions(exposure, formatter).join(' ')}
      >
        {exposure.tasks.map((taskExposure) => (
          <TaskRow
            key={taskExposure.task.id}
            assessment={assessment}
            exposure={taskExposure}
            share={getDoseShare(taskExposure, exposure)}
            tone={getShareTone(taskExposure.task, priority)}
          />
        ))}
      </Section>
    </>
  );
}
