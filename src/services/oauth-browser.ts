/** Shows an identity provider's sign-in page. */
export interface OAuthBrowser {
  /** Resolves with the link that returned to the app, or with null if the user closed the page. */
  open(authorizationUrl: string): Promise<string | null>;
}
