import {
  ApiError,
  CLIENT_HEADER,
  createApi,
  errorCode,
  readReply,
  routeUrl,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@campus/contract';
import { notifications } from '@mantine/notifications';
import {
  MutationCache,
  QueryCache,
  QueryClient,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { errorText } from './error-text';

const TIME_LIMIT = 30_000;

export const api = createApi(({ url, ...request }) =>
  fetch(url, { ...request, signal: AbortSignal.timeout(TIME_LIMIT) }),
);

export async function upload<R extends Route>(
  route: R,
  file: File,
  query?: Record<string, string | undefined>,
): Promise<RouteReply<R>> {
  const response = await fetch(routeUrl(route, { query }), {
    method: route.method,
    headers: { [CLIENT_HEADER]: '1', 'content-type': route.consumes ?? '' },
    body: file,
  });
  return readReply(route, response.status, await response.text());
}

/** A sign-in that has ended shows the sign-in form again. */
function onError(error: Error): void {
  if (errorCode(error) === 'signed_out')
    void queries.invalidateQueries({
      predicate: ({ meta, state }) => meta?.isSignIn === true && state.status === 'success',
    });
}

export const queries: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError }),
  mutationCache: new MutationCache({ onError }),
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

export const useRoute = <R extends Route>(
  route: R,
  ...input: keyof RouteInput<R> extends never ? [] : [RouteInput<R>]
): UseQueryResult<RouteReply<R>> =>
  useQuery({ queryKey: [route.path, input], queryFn: () => api(route, ...input) });

/** After a change, everything on the page is read again. */
export const useChange = <Input = void, Result = unknown>(
  change: (input: Input) => Promise<Result>,
  done?: string,
): UseMutationResult<Result, Error, Input> =>
  useMutation({
    mutationFn: change,
    async onSuccess() {
      await queries.invalidateQueries();
      if (done) notifications.show({ message: done, withCloseButton: false });
    },
  });

export const showFailure = (error: Error): void =>
  void notifications.show({
    color: 'red',
    message: errorText(error),
    autoClose: 8000,
    withCloseButton: false,
  });

/** Asking again would be refused again. */
export const isRefusal = (error: Error): boolean =>
  error instanceof ApiError && [400, 403, 413, 415, 422].includes(error.status);

export const newId = (): string => crypto.randomUUID();
