import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { ScreenScroll } from './Screen';
import { Skeleton } from './Skeleton';

/** The part of a query result that a view needs. */
export interface LoadState<Data> {
  data: Data | undefined;
  isError?: boolean;
  refetch?: () => unknown;
}

export function LoadPlaceholder({ isError, refetch }: Omit<LoadState<unknown>, 'data'>) {
  if (!isError) return <Skeleton />;
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title="This couldn’t be loaded"
      message="Earshot couldn’t read its phrases from this phone’s storage."
      action={{ title: 'Try again', onPress: () => refetch?.() }}
    />
  );
}

interface LoadableProps<Data> {
  state: LoadState<Data>;
  children: (data: Data) => ReactNode;
}

/** Fills a screen with a skeleton or an error until `state` has data. */
export function Loadable<Data>({ state, children }: LoadableProps<Data>) {
  if (state.data !== undefined) return children(state.data);
  return (
    <ScreenScroll>
      <LoadPlaceholder isError={state.isError} refetch={state.refetch} />
    </ScreenScroll>
  );
}
