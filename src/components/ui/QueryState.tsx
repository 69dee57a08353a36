import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactNode } from 'react';
import { commonStrings } from '@/constants/strings/common';
import { MissingPackError, MissingPackFileError } from '@/lib/packs/manifest';
import { LoadingState } from './LoadingState';
import { MessageState } from './MessageState';
import { NotFoundState } from './NotFoundState';

type QueryStateProps<T> = {
  query: { data: T | null | undefined; error: Error | null; refetch(): unknown };
  children(data: T): ReactNode;
};

/** Renders the data of a query, or its loading, missing or failed state. Null data means not found. */
export function QueryState<T>({ query, children }: QueryStateProps<T>): ReactNode {
  const { data, error, refetch } = query;
  if (data === null || error instanceof MissingPackFileError) return <NotFoundState />;
  if (data !== undefined) return children(data);
  if (!error) return <LoadingState />;

  if (error instanceof MissingPackError) {
    return (
      <MessageState
        icon={PackageOpen}
        title={commonStrings.missingPack}
        hint={commonStrings.missingPackHint}
      />
    );
  }
  return (
    <MessageState
      icon={CircleAlert}
      title={commonStrings.loadFailed}
      action={{ label: commonStrings.retry, onPress: refetch }}
    />
  );
}
