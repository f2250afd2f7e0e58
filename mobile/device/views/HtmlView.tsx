import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { reportError } from '../crash-reports';
import { asLetterPage } from './letter-page';
import type { HtmlViewProps } from './props';

function openOutside(url: string): void {
  if (/^(https?|mailto):/i.test(url)) Linking.openURL(url).catch(reportError);
}

export function HtmlView({ html, title, style }: HtmlViewProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={title}
      containerStyle={style}
      source={{ html: asLetterPage(html) }}
      javaScriptEnabled={false}
      // Every address then comes to the check below, and a link needs no second window.
      originWhitelist={['*']}
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={({ url }) => {
        openOutside(url);
        return url === 'about:blank';
      }}
      textZoom={100}
      nestedScrollEnabled
    />
  );
}
