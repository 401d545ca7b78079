export interface AuthorizationRequest {
  codeChallenge: string;
  state: string;
  redirectUri: string;
}

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
}

/** Runs the authorization-code flow with PKCE in the system browser. */
export interface AuthBrowser {
  /**
   * Opens the URL that `getAuthorizationUrl` returns. Resolves to null when the user closes the
   * browser, and rejects when the redirect carries an error or a different `state`.
   */
  authorize(
    getAuthorizationUrl: (request: AuthorizationRequest) => Promise<string>,
  ): Promise<AuthorizationGrant | null>;
}
