export interface PortalViewProps {
  url: string;
  /** A navigation to a URL with this prefix is cancelled and passed to `onReturn`. */
  returnUrl: string;
  onReturn: (url: string) => void;
  /** Called when a page fails to load, with a network or an HTTP error. */
  onError: () => void;
}
