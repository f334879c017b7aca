import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps } from 'react';
import { useColor, type ColorValue } from '../theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorValue;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps) {
  return <MaterialDesignIcons name={name} size={size} color={useColor(color)} aria-hidden />;
}
