import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getLocalIsoDate, type IsoDate } from '@/lib/dates/isoDate';

/**
 * Reads and sets a screen's `date` parameter, which the screen must still validate.
 * It defaults to the day on which the screen opened, so that a text stays open through a midnight service.
 */
export function useDateParameter(parameter?: string): [string, (date: IsoDate) => void] {
  const navigation = useNavigation();
  const [openingDate] = useState(() => getLocalIsoDate(new Date()));
  return [parameter ?? openingDate, (date) => navigation.dispatch(CommonActions.setParams({ date }))];
}
