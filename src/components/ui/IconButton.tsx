import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { Icon, type IconProps } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = IconProps & { label: string; onPress(): void; disabled?: boolean };

export function IconButton({ label, onPress, disabled, ...iconProps }: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={{
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon {...iconProps} />
    </Touchable>
  );
}
