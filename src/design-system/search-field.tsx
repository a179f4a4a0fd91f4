import { useTranslation } from 'react-i18next';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { InputBox } from './input-box';
import { colors } from './tokens';
import { useIsStacked } from './use-is-stacked';

type SearchFieldProps = {
  /** The placeholder and the accessible name. */
  label: string;
  /** Replaces `label` as the placeholder where that would be cut off. */
  shortLabel?: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, shortLabel = label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation('common');
  const isStacked = useIsStacked();

  return (
    <InputBox
      role="searchbox"
      accessibilityLabel={label}
      placeholder={isStacked ? shortLabel : label}
      placeholderTextColor={colors.textTertiary}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" color="tertiary" size={20} />}
      trailing={
        value ? (
          <IconButton
            icon="close"
            color="tertiary"
            accessibilityLabel={t('clear')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
    />
  );
}
