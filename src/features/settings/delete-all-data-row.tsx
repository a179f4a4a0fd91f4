import { MenuRow } from '@/design-system/menu-row';
import { useConfirm } from '@/design-system/use-confirm';
import { useApplication } from '@/features/common/application-context';
import { useSave } from '@/features/common/forms/use-save';
import { useFormatter } from '@/features/common/use-formatter';

export function DeleteAllDataRow() {
  const { t } = useFormatter();
  const { recorder, deleteAllData } = useApplication();
  const confirm = useConfirm();
  const save = useSave();

  async function confirmDeletion(): Promise<void> {
    const paragraphs = [t('settings:deleteAll.message')];
    if (recorder.isActive()) paragraphs.push(t('settings:deleteAll.recording'));
    const isConfirmed = await confirm({
      title: t('settings:deleteAll.question'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('delete'),
      isDestructive: true,
    });
    if (isConfirmed) await save(deleteAllData);
  }

  return (
    <MenuRow
      icon="delete"
      title={t('settings:deleteAll.title')}
      accessory="none"
      isDestructive
      onPress={confirmDeletion}
    />
  );
}
