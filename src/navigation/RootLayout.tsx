import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { PassagePreviewHost } from '@/components/bible/PassagePreviewHost';
import { ToastHost } from '@/components/layout/ToastHost';
import { ChurchOverlayTheme } from '@/components/reader/ChurchOverlayTheme';
import { MediaProvider } from '@/providers/MediaProvider';
import { NetworkProvider } from '@/providers/NetworkProvider';
import { RemindersProvider } from '@/providers/RemindersProvider';
import { OnboardingScreen } from '@/screens/settings/OnboardingScreen';
import { useSettings } from '@/store/settings';

/**
 * Wraps the screens inside the navigator, so that providers and sheets can navigate.
 * Onboarding covers the navigation state, so a link opened on first launch still leads to its screen.
 */
export function RootLayout({ children }: { children: ReactNode }): ReactElement {
  const { hasCompletedOnboarding } = useSettings();
  return (
    <NetworkProvider>
      <MediaProvider>
        <RemindersProvider>
          <BottomSheetModalProvider>
            {hasCompletedOnboarding ? children : <OnboardingScreen />}
            <ChurchOverlayTheme>
              <PassagePreviewHost />
            </ChurchOverlayTheme>
          </BottomSheetModalProvider>
          <ToastHost />
        </RemindersProvider>
      </MediaProvider>
    </NetworkProvider>
  );
}
