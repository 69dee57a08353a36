import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  /** The Arabic text that a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: it requires a label and dims while pressed. */
export function Touchable({ label, role = 'button', style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, props.disabled && { opacity: 0.4 }]}
    />
  );
}
