import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gutter } from '@/design-system/gutter';
import { TextField } from '@/design-system/text-field';
import { spacing } from '@/design-system/tokens';
import { useIsStacked } from '@/design-system/use-is-stacked';
import { useFormatter } from '@/features/common/use-formatter';

import type { SessionForm } from './session-form-input';
import { SuggestionField } from './suggestion-field';

type SessionFieldsProps = {
  /** From `useForm(sessionFormSchema, createSessionFormInput(…))`. */
  form: SessionForm;
  nameHint?: string;
  /** A full-bleed `Section` that follows the location fields, such as one with a `RoomTargetRow`. */
  children?: ReactNode;
};

/** The typed fields of a session, as direct children of a `Screen`. */
export function SessionFields({ form, nameHint, children }: SessionFieldsProps) {
  const { t } = useFormatter();
  const isStacked = useIsStacked();

  return (
    <>
      <Gutter>
        <TextField
          label={t('exposure:field.name')}
          hint={nameHint}
          {...form.getFieldProps('name')}
        />
      </Gutter>
      <SuggestionField form={form} name="site" />
      <Gutter style={!isStacked && styles.row}>
        {(['machine', 'room'] as const).map((name) => (
          <View key={name} style={!isStacked && styles.cell}>
            <TextField label={t(`exposure:field.${name}`)} {...form.getFieldProps(name)} />
          </View>
        ))}
      </Gutter>
      {children}
      <Gutter>
        <TextField
          label={t('exposure:field.shiftHours')}
          hint={t('setup:shiftHint')}
          unit={t('units.hours')}
          keypad="decimal"
          selectTextOnFocus
          {...form.getFieldProps('shiftHours')}
        />
      </Gutter>
      <SuggestionField form={form} name="client" />
      <Gutter>
        <TextField label={t('exposure:field.notes')} multiline {...form.getFieldProps('notes')} />
      </Gutter>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});
