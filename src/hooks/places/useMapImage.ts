import { useThemeName } from '@tamagui/core';
import { useEffect } from 'react';
import { commonStrings } from '@/constants/strings/common';
import { placeStrings } from '@/constants/strings/places';
import { readMapImage } from '@/repository/places';
import { showToast } from '@/store/toast';
import { usePackQuery } from '../usePackQuery';

/** Returns the data URI of a base map in the current theme, or undefined until it is read. */
export function useMapImage(baseMapId: string): string | undefined {
  const theme = useThemeName() === 'light' ? 'light' : 'dark';
  const { data, error, refetch } = usePackQuery(['mapImage', baseMapId, theme], (packReader) =>
    readMapImage(packReader, baseMapId, theme),
  );

  useEffect(() => {
    if (error) showToast(placeStrings.imageFailed, { label: commonStrings.retry, onPress: refetch });
  }, [error, refetch]);

  return data;
}
