import { QueryClient, type Query } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // With networkMode 'always' an offline request fails, instead of pausing without feedback.
      queries: { gcTime: Infinity, networkMode: 'always', retry: false, staleTime: 30_000 },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Creates a predicate over the request path, with which every generated query key starts. */
export function matchPath(pattern: RegExp): (query: Query) => boolean {
  return ({ queryKey: [path] }) => typeof path === 'string' && pattern.test(path);
}
