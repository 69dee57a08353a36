import type { ReactElement } from 'react';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { privacyStrings } from '@/constants/strings/privacy';

export function PrivacyScreen(): ReactElement {
  return (
    <ScrollScreen title={privacyStrings.title}>
      {privacyStrings.sections.map(({ title, body }) => (
        <Card key={title}>
          <AppText role="heading" variant="strong" color="primary">
            {title}
          </AppText>
          <AppText color="secondaryText">{body}</AppText>
        </Card>
      ))}
    </ScrollScreen>
  );
}
