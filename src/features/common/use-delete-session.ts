import { useConfirm } from '@/design-system/use-confirm';
import { useToast } from '@/design-system/use-toast';
import type { Session } from '@/domain/session/session';
import { useSave } from '@/features/common/forms/use-save';

import { useApplication } from './application-context';
import { useFormatter } from './use-formatter';

type DeletableSession = Pick<Session, 'id' | 'name'>;

/** Returns a function that asks for confirmation and resolves to whether the session is deleted. */
export function useDeleteSession(): (session: DeletableSession) => Promise<boolean> {
  const { library, assessments } = useApplication();
  const { t } = useFormatter();
  const confirm = useConfirm();
  const save = useSave();
  const showToast = useToast();

  async function confirmDeletion({ id, name }: DeletableSession): Promise<boolean> {
    const dependents = await assessments.listAssessmentsUsingSession(id);
    const paragraphs: string[] = [t('detail:delete.message', { name })];
    if (dependents.length > 0) {
      const names = dependents
        .map((assessment) => t('detail:delete.assessmentName', { name: assessment.name }))
        .join(', ');
      paragraphs.push(t('detail:delete.usedBy', { count: dependents.length, names }));
    }
    return confirm({
      title: t('detail:delete.title'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('delete'),
      isDestructive: true,
    });
  }

  return async function deleteSession(session) {
    let isConfirmed = false;
    // The assessment query can fail like the delete. A retry does not repeat an answered question.
    const hasSucceeded = await save(async () => {
      isConfirmed ||= await confirmDeletion(session);
      if (isConfirmed) await library.deleteSession(session.id);
    });
    const isDeleted = hasSucceeded && isConfirmed;
    if (isDeleted) showToast(t('detail:delete.done'));
    return isDeleted;
  };
}
