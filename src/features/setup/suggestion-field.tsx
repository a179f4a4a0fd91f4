import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/design-system/chip-group';
import { Gutter } from '@/design-system/gutter';
import { TextField } from '@/design-system/text-field';
import { spacing } from '@/design-system/tokens';
import { useApplication } from '@/features/common/application-context';
import { useQuery } from '@/features/common/queries/use-query';
import { useFormatter } from '@/features/common/use-formatter';

import type { SessionForm } from './session-form-input';
import { listSuggestions, RECENT_VALUE_COUNT } from './suggestions';

type SuggestionFieldProps = { form: SessionForm; name: 'site' | 'client' };

/** A text field with the values of recent sessions below it. */
export function SuggestionField({ form, name }: SuggestionFieldProps) {
  const { t } = useFormatter();
  const { library } = useApplication();
  const query = useQuery(
    useCallback(() => library.listRecentValues(name, RECENT_VALUE_COUNT), [library, name]),
  );
  const suggestions = query.status === 'ready' ? listSuggestions(query.data, form.input[name]) : [];

  return (
    <View style={styles.field}>
      <Gutter>
        <TextField label={t(`exposure:field.${name}`)} {...form.getFieldProps(name)} />
      </Gutter>
      {suggestions.length > 0 && (
        <ChipGroup
          isScrollable
          accessibilityLabel={t(`setup:recent.${name}`)}
          options={suggestions.map((value) => ({ value, label: value }))}
          onSelect={(value) => form.setField(name, value)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
