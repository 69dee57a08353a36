import { XStack } from '@tamagui/stacks';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { commonStrings } from '@/constants/strings/common';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type SearchFieldProps = AppTextInputProps & { value: string; onChangeText(text: string): void };

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <XStack
      paddingStart={12}
      gap={8}
      alignItems="center"
      borderWidth={1}
      borderRadius="medium"
      borderColor="controlBorder"
      backgroundColor="card"
    >
      <Icon icon={Search} size={20} color="mutedText" />
      <AppTextInput
        placeholder={props.label}
        enterKeyHint="search"
        autoCorrect={false}
        {...props}
        style={{ flex: 1, minWidth: 0 }}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          size={18}
          label={commonStrings.clearSearch}
          onPress={() => props.onChangeText('')}
        />
      )}
    </XStack>
  );
}
