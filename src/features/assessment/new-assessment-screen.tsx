import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/design-system/button';
import { Gutter } from '@/design-system/gutter';
import { Header } from '@/design-system/header';
import { Screen } from '@/design-system/screen';
import { Section } from '@/design-system/section';
import { StickyActionBar } from '@/design-system/sticky-action-bar';
import { TextField } from '@/design-system/text-field';
import { spacing } from '@/design-system/tokens';
import { nameFormSchema } from '@/domain/assessment/assessment-forms';
import { useApplication, useSettings } from '@/features/common/application-context';
import { StandardPicker } from '@/features/common/forms/standard-picker';
import { useDiscardGuard } from '@/features/common/forms/use-discard-guard';
import { useForm } from '@/features/common/forms/use-form';
import { useSave } from '@/features/common/forms/use-save';
import { goBack } from '@/features/common/go-back';
import { useFormatter } from '@/features/common/use-formatter';

export function NewAssessmentScreen() {
  const { assessments } = useApplication();
  const { t } = useFormatter();
  const save = useSave();
  const form = useForm(nameFormSchema, { name: '' });
  const [standardId, setStandardId] = useState(useSettings().defaultStandardId);
  const allowLeaving = useDiscardGuard(form.hasChanges);

  async function createAssessment(): Promise<void> {
    const values = form.submit();
    if (values === null) return;
    await save(async () => {
      const { id } = await assessments.createAssessment({ ...values, standardId });
      allowLeaving();
      router.replace(`/assessment/${id}`);
    });
  }

  return (
    <Screen
      contentStyle={styles.content}
      header={<Header title={t('assessment:new.title')} backIcon="close" onBack={goBack} />}
      footer={
        <StickyActionBar>
          <Button label={t('assessment:new.action')} onPress={createAssessment} />
        </StickyActionBar>
      }
    >
      <Gutter>
        <TextField
          label={t('assessment:nameLabel')}
          hint={t('assessment:nameHint')}
          autoFocus
          {...form.getFieldProps('name')}
        />
      </Gutter>
      <Section>
        <StandardPicker
          title={t('exposure:parameter.standard')}
          value={standardId}
          onSelect={setStandardId}
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } });
