import type { Profile } from '@portfolio-brief/api-client';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'user-1',
    email: 'investor@example.com',
    display_currency: 'USD',
    language: 'en',
    time_zone: 'America/New_York',
    notify_types: ['us_pre', 'us_mid', 'us_close', 'kr_open', 'kr_close', 'weekend', 'first'],
    push_token: null,
    created_at: '2027-01-04T15:00:00Z',
    ...overrides,
  };
}
