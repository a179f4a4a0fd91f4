import { Header } from '@/design-system/header';
import { Screen } from '@/design-system/screen';
import { useFormatter } from '@/features/common/use-formatter';

export function KnowledgeScreen() {
  const { t } = useFormatter();
  return <Screen header={<Header title={t('tabs.knowledge')} />}>{null}</Screen>;
}
