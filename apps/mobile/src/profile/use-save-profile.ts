import { getGetProfileQueryKey, useUpdateProfile, type Profile } from '@portfolio-brief/api-client';
import { useQueryClient } from '@tanstack/react-query';

interface SaveProfileOptions {
  onSuccess?: (savedProfile: Profile) => void;
  onError?: (error: Error) => void;
}

/** Saves profile fields, and caches the response. */
export function useSaveProfile({ onSuccess, onError }: SaveProfileOptions) {
  const queryClient = useQueryClient();
  const queryKey = getGetProfileQueryKey();
  return useUpdateProfile({
    mutation: {
      // Saves run in order, so that the last change wins.
      scope: { id: 'profile' },
      onSuccess: async (savedProfile) => {
        await queryClient.cancelQueries({ queryKey });
        // A response that arrives after sign-out must not put the account back in the cache.
        queryClient.setQueryData<Profile>(queryKey, (profile) => profile && savedProfile);
        onSuccess?.(savedProfile);
      },
      onError,
    },
  });
}
