import type { Connection, ConnectionOverview, Portal } from '@portfolio-brief/api-client';

export function buildConnection(overrides: Partial<Connection> = {}): Connection {
  return {
    id: 'connection-1',
    institution: 'Sample Securities',
    status: 'active',
    last_synced_at: '2027-01-06T21:00:00Z',
    skipped_rows: [],
    ...overrides,
  };
}

export function buildConnectionOverview(...connections: Connection[]): ConnectionOverview {
  return { is_available: true, results: connections };
}

export function buildPortal(): Portal {
  return {
    connection_id: 'connection-1',
    portal_url: 'https://brokerage.example.com/authorize',
    return_url: 'https://api.example.com/brokerage-return',
  };
}
