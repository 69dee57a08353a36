import { YStack } from '@tamagui/stacks';
import Globe from 'lucide-react-native/icons/globe';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Grid, GridCell } from '@/components/ui/GridCell';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { prayerStrings } from '@/constants/strings/prayer';
import { useJoinedCircles } from '@/hooks/circles/useCircles';

type AudienceRowProps = { circleId: string | null; onChange(circleId: string | null): void };

const strings = prayerStrings.compose;

/** Chooses between everyone and one of the user's circles, and says who will be able to read the request. */
export function AudienceRow({ circleId, onChange }: AudienceRowProps): ReactElement {
  const { data: circles = [] } = useJoinedCircles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const audiences = [
    { id: null, name: strings.everyone, hint: strings.publicHint },
    ...circles.map(({ id, name, visibility }) => ({
      id,
      name,
      hint: visibility === 'private' ? strings.privateHint : strings.publicHint,
    })),
  ];
  const selectedAudience = audiences.find(({ id }) => id === circleId);

  function selectAudience(id: string | null): void {
    onChange(id);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon={circleId === null ? Globe : Users}
        title={`${strings.audience}: ${selectedAudience?.name ?? strings.unknownCircle}`}
        subtitle={selectedAudience?.hint}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={strings.audience} onClose={() => setIsSheetOpen(false)}>
          <Grid role="radiogroup">
            {audiences.map(({ id, name, hint }) => (
              <GridCell
                key={id ?? ''}
                label={`${name}، ${hint}`}
                columnCount={1}
                isSelected={id === circleId}
                onPress={() => selectAudience(id)}
              >
                <YStack paddingHorizontal={14} paddingVertical={6}>
                  <AppText>{name}</AppText>
                  <AppText variant="small" color="secondaryText">
                    {hint}
                  </AppText>
                </YStack>
              </GridCell>
            ))}
          </Grid>
        </Sheet>
      )}
    </>
  );
}
