import { YStack } from '@tamagui/stacks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { WidgetPreview } from '@/components/widgets/WidgetPreview';
import { widgetStrings as strings } from '@/constants/strings/widgets';
import { useWidgetGallery } from '@/hooks/widgets/useWidgetGallery';
import { WIDGET_NAMES } from '@/lib/widgets/widgetContent';

export function WidgetsScreen(): ReactElement {
  const { entryQuery, canPinWidgets, pinWidget } = useWidgetGallery();
  const steps = Platform.OS === 'ios' ? strings.iosSteps : strings.androidSteps;
  return (
    <ScrollScreen title={strings.title}>
      <AppText color="secondaryText">{strings.intro}</AppText>
      <QueryState query={entryQuery}>
        {({ contents }) =>
          WIDGET_NAMES.map((name) => (
            <YStack key={name} gap={8}>
              <SectionTitle>{strings.names[name]}</SectionTitle>
              <YStack
                padding={16}
                paddingBottom={canPinWidgets ? 4 : 16}
                gap={4}
                borderRadius="sheet"
                backgroundColor="selected"
              >
                <WidgetPreview name={name} content={contents[name]} />
                {canPinWidgets && (
                  <Button
                    variant="plain"
                    icon={Plus}
                    label={strings.formatAddLabel(strings.names[name])}
                    onPress={() => pinWidget(name)}
                  />
                )}
              </YStack>
            </YStack>
          ))
        }
      </QueryState>
      <SectionTitle>{strings.stepsTitle}</SectionTitle>
      <Card>
        {steps.map((step, index) => (
          <AppText key={step}>{strings.formatStep(step, index)}</AppText>
        ))}
      </Card>
    </ScrollScreen>
  );
}
