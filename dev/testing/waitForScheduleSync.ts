import { act } from '@testing-library/react-native';

const STEP_MS = 1000;

/** React commits only when `act` ends, so the first screen, the launch delay and the text query each need one. */
const STEP_COUNT = 4;

/** Advances the fake timers until notifications and widgets have caught up with the stores. */
export async function waitForScheduleSync() {
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
  }
}
