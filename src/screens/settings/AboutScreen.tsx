import type { ReactElement } from 'react';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { CREDITS } from '@/constants/credits';
import { commonStrings } from '@/constants/strings/common';
import { settingsStrings } from '@/constants/strings/settings';

const strings = settingsStrings.about;

export function AboutScreen(): ReactElement {
  return (
    <ScrollScreen title={strings.title}>
      <AppText variant="hero" color="primary" isCentered>
        {commonStrings.appName}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {strings.description}
      </AppText>
      <Banner tone="info" message={strings.studyNotice} />
      <ListGroup title={strings.sources}>
        {CREDITS.map(({ title, credit, licence }) => (
          <ListRow key={title} title={title} subtitle={`${credit}\n${licence ?? strings.noLicence}`} />
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}
