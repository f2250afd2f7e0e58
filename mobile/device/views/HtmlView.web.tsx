import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { asLetterPage, LETTER_WIDTH } from './letter-page';
import type { HtmlViewProps } from './props';

export function HtmlView({ html, title, style }: HtmlViewProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = width / LETTER_WIDTH;
  return (
    <View style={[{ flexGrow: 1, overflow: 'hidden' }, style]} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {scale > 0 && (
        <iframe
          // Chromium can drop a new srcDoc that comes while the last is still loading.
          key={html}
          title={title}
          srcDoc={asLetterPage(html)}
          sandbox="allow-popups allow-popups-to-escape-sandbox"
          style={{
            position: 'absolute',
            border: 0,
            width: LETTER_WIDTH,
            height: height / scale,
            transform: `scale(${scale})`,
            transformOrigin: 'top left',
          }}
        />
      )}
    </View>
  );
}
