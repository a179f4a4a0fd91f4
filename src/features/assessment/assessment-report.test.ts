import { expect, test } from 'vitest';

import { createFormatter } from '@/application/localization/formatter';
import type { Task } from '@/domain/assessment/assessment';
import type { ProtectorCheck } from '@/domain/protector/protector-check';
import { A4_PAPER } from '@/features/report/paper';
import { createTypedTask } from '@test/support/create-task';

import { renderAssessmentReport } from './assessment-report';

const formatter = createFormatter('en');

function renderMarkup(tasks: Task[], protectorCheck: ProtectorCheck | null = null): string {
  const assessment = {
    id: 'welder',
    name: 'Welder',
    standardId: 'osha',
    createdAt: '2027-01-08T09:15:00.000Z',
    utcOffsetMin: 0,
  } as const;
  return renderAssessmentReport(
    {
      assessment: { ...assessment, tasks },
      protectorCheck,
      inspectorName: null,
      companyName: null,
    },
    { formatter, paper: A4_PAPER },
  ).html;
}

test('prints a task name as text', () => {
  const markup = renderMarkup([{ ...createTypedTask(100, 240), name: '<i>Saw</i>' }]);
  expect(markup).toContain('Fix first: &lt;i&gt;Saw&lt;/i&gt;');
  expect(markup).not.toContain('<i>');
});

test('prints no verdict without tasks', () => {
  const markup = renderMarkup([]);
  expect(markup).toContain('No tasks yet');
  expect(markup).not.toContain('No action');
});

test('prints the protector check and keeps the verdict', () => {
  const markup = renderMarkup([createTypedTask(98, 480)], {
    protectorName: 'Yellow earmuffs',
    method: 'oshaField',
    ratingDb: 33,
    protectorType: 'earmuffs',
    typedLceqDb: null,
    typedLeqDb: null,
  });
  expect(markup).toContain('Yellow earmuffs');
  expect(markup).toContain('Limit exceeded');
});
