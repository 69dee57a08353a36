import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { PageLinks } from '@/components/ui/PageLinks';
import { lectionaryStrings } from '@/constants/strings/lectionary';
import type { ServicePickerProps } from './ServicePicker';

export function NextServiceLink({
  date,
  serviceIds,
  serviceId,
  onChange,
}: ServicePickerProps): ReactElement | null {
  const nextServiceId = serviceIds.at(serviceIds.indexOf(serviceId) + 1);
  if (!nextServiceId) return null;

  const title = lectionaryStrings.formatServiceName(nextServiceId, date);
  return (
    <YStack paddingTop={16}>
      <PageLinks next={{ title, onPress: () => onChange(nextServiceId) }} />
    </YStack>
  );
}
