import { LinearGradient } from 'expo-linear-gradient';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useThemeColors } from '@/hooks/useThemeColors';

type AvatarProps = { name?: string | null; isLarge?: boolean };

/** The initial of `name`, or an outline of a person without one. */
export function Avatar({ name, isLarge }: AvatarProps): ReactElement {
  const colors = useThemeColors();
  const size = isLarge ? 72 : 40;
  return (
    <LinearGradient
      aria-hidden
      colors={name ? [colors.avatarStart, colors.avatarEnd] : [colors.selected, colors.selected]}
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {name ? (
        <AppText variant={isLarge ? 'title' : 'strong'} color="onAvatar" maxFontSizeMultiplier={1}>
          {[...name][0]}
        </AppText>
      ) : (
        <Icon icon={UserRound} size={size / 2} color="primary" />
      )}
    </LinearGradient>
  );
}
