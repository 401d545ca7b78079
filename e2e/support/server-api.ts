import type { APIRequestContext } from '@playwright/test';

export interface HoldingInput {
  symbol: string;
  market: string;
  quantity: string;
  cost_per_unit?: string | null;
  cost_currency?: string;
}

/** Arranges server state for one test: its own account, and the shared prices. */
export class ServerApi {
  private constructor(
    private readonly request: APIRequestContext,
    readonly email: string,
    readonly token: string,
  ) {}

  static async createAccount(request: APIRequestContext): Promise<ServerApi> {
    const email = `${crypto.randomUUID().slice(0, 8)}@example.com`;
    const response = await request.post('/dev/sessions', { data: { email } });
    const { token } = (await response.json()) as { token: string };
    return new ServerApi(request, email, token);
  }

  /** Sends a request as this account, and throws unless it succeeds. */
  async send<Body = unknown>(method: string, path: string, data?: object): Promise<Body> {
    const response = await this.request.fetch(path, {
      method,
      data,
      headers: { Authorization: `Bearer ${this.token}` },
      failOnStatusCode: true,
    });
    const text = await response.text();
    return (text === '' ? undefined : JSON.parse(text)) as Body;
  }

  async addHoldings(...holdings: HoldingInput[]): Promise<void> {
    for (const holding of holdings) {
      await this.send('POST', '/holdings', holding);
    }
  }

  /** Saves all holdings at once, so that the first brief and the review cover them all. */
  async importHoldings(holdings: HoldingInput[]): Promise<void> {
    const positions = holdings.map((holding) => ({
      cost_per_unit: null,
      cost_currency: holding.market.startsWith('KOS') ? 'KRW' : 'USD',
      ...holding,
    }));
    await this.send('POST', '/holdings/import/confirm', {
      positions,
      replaced_holding_ids: [],
      removed_holding_ids: [],
    });
  }

  async setQuote(symbol: string, market: string, price: string, previousClose: string) {
    await this.send('PUT', '/dev/quotes', { symbol, market, price, previous_close: previousClose });
  }

  async setFxRate(rate: string): Promise<void> {
    await this.send('PUT', '/dev/fx-rate', { rate });
  }
}
