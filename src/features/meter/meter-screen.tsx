import { Header } from '@/design-system/header';
import { Screen } from '@/design-system/screen';
import { useFormatter } from '@/features/common/use-formatter';

export function MeterScreen() {
  const { t } = useFormatter();
  return <Screen header={<Header title={t('tabs.meter')} />}>{null}</Screen>;
}
