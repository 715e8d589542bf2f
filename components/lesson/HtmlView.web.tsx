import type { ReactNode } from 'react';

/** react-native-webview draws nothing on the web. This sandbox also runs no script. */
export function HtmlView({ html, title }: { html: string; title: string }): ReactNode {
  return (
    <iframe
      title={title}
      srcDoc={html}
      sandbox="allow-same-origin"
      style={{ flex: 1, minHeight: 0, width: '100%', border: 0 }}
    />
  );
}
