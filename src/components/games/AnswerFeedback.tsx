import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, useWindowDimensions } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { PassageText } from '@/components/bible/PassageText';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { gameStrings } from '@/constants/strings/games';
import { parsePassageIdOrThrow } from '@/lib/bible/passage';
import { formatReference } from '@/lib/bible/referenceFormat';
import { type GameItem, isCorrectResponse } from '@/lib/games/game';

type AnswerFeedbackProps = { item: GameItem; response: string; onNext(): void };

/** Reanimated skips the animation when the system asks for reduced motion. */
export function AnswerFeedback({ item, response, onNext }: AnswerFeedbackProps): ReactElement {
  const maxTextHeight = useWindowDimensions().height / 5;
  const passage = parsePassageIdOrThrow(item.passageId);
  const isCorrect = isCorrectResponse(item, response);
  const tone = isCorrect ? 'success' : 'error';
  const verdict = isCorrect ? gameStrings.correct : gameStrings.incorrect;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      isCorrect ? verdict : `${verdict}. ${gameStrings.formatCorrectAnswer(item.answer)}`,
    );
    notificationAsync(isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Error).catch(
      console.warn,
    );
  }, [isCorrect, verdict, item]);

  return (
    <Animated.View entering={FadeInDown.duration(180)}>
      <Card padding={12} backgroundColor={`${tone}Fill`} borderColor={tone}>
        <ScrollView tabIndex={0} style={{ maxHeight: maxTextHeight }}>
          <AppText variant="heading" color={tone}>
            {verdict}
          </AppText>
          <AppText variant="label" color="secondaryText">
            {formatReference(passage)}
          </AppText>
          <PassageText passage={passage} scale={0.8} />
        </ScrollView>
        <Button label={gameStrings.next} onPress={onNext} />
      </Card>
    </Animated.View>
  );
}
