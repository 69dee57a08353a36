import { useState } from 'react';
import { getGregorianMonth, type GregorianMonth } from '@/lib/calendar/monthGrid';
import type { IsoDate } from '@/lib/dates/isoDate';

export type MonthNavigation = {
  month: GregorianMonth;
  /** The picker of a month and a year replaces the grid of days. */
  isPickerOpen: boolean;
  showMonth(month: GregorianMonth): void;
  togglePicker(): void;
};

export function useMonthNavigation(initialDate: IsoDate): MonthNavigation {
  const [state, setState] = useState({ month: getGregorianMonth(initialDate), isPickerOpen: false });
  return {
    ...state,
    showMonth: (month) => setState({ month, isPickerOpen: false }),
    togglePicker: () => setState({ ...state, isPickerOpen: !state.isPickerOpen }),
  };
}
