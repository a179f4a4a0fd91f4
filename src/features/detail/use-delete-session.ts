import { useConfirm } from '@/design-system/use-confirm';
import { useToast } from '@/design-system/use-toast';
import type { Session } from '@/domain/session/session';
import { useApplication } from '@/features/common/application-context';
import { useFormatter } from '@/features/common/use-formatter';
import { useSave } from '@/features/common/use-save';

/** Returns a function that asks for confirmation and resolves to whether the session is deleted. */
export function useDeleteSession(): (session: Pick<Session, 'id' | 'name'>) => Promise<boolean> {
  const { library } = useApplication();
  const { t } = useFormatter();
  const confirm = useConfirm();
  const save = useSave();
  const showToast = useToast();

  return async function deleteSession({ id, name }) {
    const isConfirmed = await confirm({
      title: t('detail:delete.title'),
      message: t('detail:delete.message', { name }),
      confirmLabel: t('delete'),
      isDestructive: true,
    });
    const isDeleted = isConfirmed && (await save(() => library.deleteSession(id)));
    if (isDeleted) showToast(t('detail:delete.done'));
    return isDeleted;
  };
}
