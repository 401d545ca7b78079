export interface PortalViewProps {
  url: string;
  /** A navigation to a URL with this prefix is cancelled and passed to `onReturn`. */
  returnUrl: string;
  onReturn: (url: string) => void;
  /** Called on a network error, a 5xx status, or a 4xx status of the first page. */
  onError: () => void;
}
