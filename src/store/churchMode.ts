import { create } from 'zustand';

/** `isOnScreen` is true while a service book is shown in church mode. The app's own alerts are then silent. */
export const useChurchModeStore = create(() => ({ isOnScreen: false }));
