import { StyleSheet } from 'react-native';

import { AppPressable, type PressHandler } from './app-pressable';
import type { ForegroundColor } from './app-text';
import { Icon, type IconName } from './icon';
import { colors, radii, sizes } from './tokens';

type IconButtonProps = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: PressHandler;
  color?: ForegroundColor;
  isOutlined?: boolean;
  isDisabled?: boolean;
  isRepeatable?: boolean;
};

export function IconButton({ icon, color, isOutlined, ...pressableProps }: IconButtonProps) {
  return (
    <AppPressable
      {...pressableProps}
      feedback="highlight"
      style={[styles.button, isOutlined && styles.outlined]}
    >
      <Icon name={icon} color={pressableProps.isDisabled ? 'disabled' : color} size={24} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  outlined: {
    width: sizes.field,
    height: sizes.field,
    borderWidth: sizes.controlBorder,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surfaceSelected,
  },
});
