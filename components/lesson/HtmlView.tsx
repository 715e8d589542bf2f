import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

/** Static HTML that fills its parent and scrolls by itself. */
export function HtmlView({ html, title }: { html: string; title: string }): ReactNode {
  return (
    <WebView
      aria-label={title}
      source={{ html }}
      javaScriptEnabled={false}
      // A URL outside the whitelist would open in the OS, so every URL goes to the callback instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      // The page already applies the font scale, which Android would apply again.
      textZoom={100}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({ view: { backgroundColor: 'transparent' } });
