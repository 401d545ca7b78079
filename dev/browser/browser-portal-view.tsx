import { useEffect } from 'react';

import type { PortalViewProps } from '~/services';

/** A frame's address is unreadable across origins, so the dev return page posts it as a message. */
export function BrowserPortalView({ url, returnUrl, onReturn }: PortalViewProps) {
  useEffect(() => {
    function handleMessage({ data }: MessageEvent<unknown>): void {
      if (typeof data === 'string' && data.startsWith(returnUrl)) onReturn(data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [returnUrl, onReturn]);

  return <iframe title="Brokerage portal" src={url} style={{ flex: 1, border: 0 }} />;
}
