// The exports that index.android.ts and index.ios.ts share.
import type { Widgets } from '@/services/reminders/widgets';

export const widgets: Widgets;

/** An entry point calls this at module scope, because Android runs the task without mounting the app. */
export function registerWidgetTask(): void;
