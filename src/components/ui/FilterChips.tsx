import type { ReactElement } from 'react';
import { commonStrings } from '@/constants/strings/common';
import { Chip } from './Chip';
import { HorizontalStrip } from './HorizontalStrip';

type FilterChipsProps<T> = {
  options: readonly T[];
  /** Undefined selects the first chip, which filters nothing. */
  value: T | undefined;
  getLabel(option: T): string;
  onChange(value: NoInfer<T> | undefined): void;
};

export function FilterChips<T extends string | number>({
  options,
  value,
  getLabel,
  onChange,
}: FilterChipsProps<T>): ReactElement {
  return (
    <HorizontalStrip>
      <Chip label={commonStrings.all} isSelected={value === undefined} onPress={() => onChange(undefined)} />
      {options.map((option) => (
        <Chip
          key={option}
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </HorizontalStrip>
  );
}
