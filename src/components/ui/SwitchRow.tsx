import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { PillSwitch } from './PillSwitch';

type SwitchRowProps = Omit<ListRowProps, 'trailing'> & { value: boolean; onChange(value: boolean): void };

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={<PillSwitch label={rowProps.title} value={value} onChange={onChange} />}
    />
  );
}
