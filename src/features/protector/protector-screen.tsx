import { Button } from '@/design-system/button';
import { Gutter } from '@/design-system/gutter';
import { Header } from '@/design-system/header';
import { KeyValueRow } from '@/design-system/key-value-row';
import { MenuRow } from '@/design-system/menu-row';
import { Note } from '@/design-system/note';
import { Screen } from '@/design-system/screen';
import { Section } from '@/design-system/section';
import { StickyActionBar } from '@/design-system/sticky-action-bar';
import { TextField } from '@/design-system/text-field';
import { useConfirm } from '@/design-system/use-confirm';
import type { ProtectorCheck, ProtectorOwner } from '@/domain/protector/protector-check';
import type { ProtectorNoise } from '@/domain/protector/protector-noise';
import { assessProtector } from '@/domain/protector/protector-result';
import { useApplication } from '@/features/common/application-context';
import { useSaveAndGoBack } from '@/features/common/forms/use-save-and-go-back';
import { goBack } from '@/features/common/go-back';
import { QueryView } from '@/features/common/queries/query-view';
import { useFormatter } from '@/features/common/use-formatter';

import { NrrChoices, RatingFields } from './protector-fields';
import { ProtectorHero } from './protector-hero';
import { describeProtector } from './protector-text';
import { useProtectorCheck } from './use-protector-check';
import { useProtectorForm } from './use-protector-form';

type ProtectorScreenProps = { owner: ProtectorOwner; noise: ProtectorNoise };

export function ProtectorScreen(props: ProtectorScreenProps) {
  const query = useProtectorCheck(props.owner);
  if (query.status === 'ready') return <ProtectorEditor {...props} savedCheck={query.data} />;
  return (
    <Screen header={<ProtectorHeader />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export function ProtectorHeader() {
  const { t } = useFormatter();
  return <Header title={t('protector:title')} onBack={goBack} />;
}

function ProtectorEditor({
  owner,
  noise,
  savedCheck,
}: ProtectorScreenProps & { savedCheck: ProtectorCheck | null }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { protectorChecks } = useApplication();
  const confirm = useConfirm();
  const form = useProtectorForm(savedCheck, noise);
  const saveAndGoBack = useSaveAndGoBack(form.hasChanges);
  const result = assessProtector(form.draft, noise);
  const text = result && describeProtector({ check: form.draft, noise, result }, formatter);

  async function saveCheck(): Promise<void> {
    const check = form.submit();
    if (check) await saveAndGoBack(() => protectorChecks.saveCheck(owner, check));
  }

  async function removeCheck(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('protector:removeTitle'),
      message: t('protector:removeMessage'),
      confirmLabel: t('delete'),
      isDestructive: true,
    });
    if (isConfirmed) await saveAndGoBack(() => protectorChecks.deleteCheck(owner));
  }

  return (
    <Screen
      header={<ProtectorHeader />}
      footer={
        <StickyActionBar>
          <Button label={t('save')} onPress={saveCheck} />
        </StickyActionBar>
      }
    >
      <Gutter>
        <RatingFields form={form} noise={noise} />
        <ProtectorHero text={text} hasRating={form.hasRating} />
      </Gutter>
      <NrrChoices form={form} />
      <Gutter>
        <TextField label={t('protector:name')} {...form.getFieldProps('protectorName')} />
      </Gutter>
      {text && form.hasRating && (
        <Section title={t('protector:calculation')}>
          {text.calculation.map((row) => (
            <KeyValueRow key={row.label} {...row} />
          ))}
        </Section>
      )}
      <Gutter>
        {text && <Note text={text.basis} />}
        <Note text={t('protector:separateFromVerdict')} />
      </Gutter>
      {savedCheck && (
        <Section>
          <MenuRow
            icon="delete"
            title={t('protector:remove')}
            accessory="none"
            isDestructive
            onPress={removeCheck}
          />
        </Section>
      )}
    </Screen>
  );
}
