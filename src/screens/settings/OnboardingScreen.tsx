import { type ReactElement, useState } from 'react';
import { RestoreStep } from '@/components/onboarding/RestoreStep';
import { WelcomeStep } from '@/components/onboarding/WelcomeStep';

/** Renders in place of the navigator, so its steps are state and not routes. */
export function OnboardingScreen(): ReactElement {
  const [isRestoring, setIsRestoring] = useState(false);
  return isRestoring ? (
    <RestoreStep onBack={() => setIsRestoring(false)} />
  ) : (
    <WelcomeStep onRestore={() => setIsRestoring(true)} />
  );
}
