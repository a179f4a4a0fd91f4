import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { ReportViewerProps } from '@/application/ports/export';

/** The library warns when this prop's identity changes. */
const DATA_DETECTOR_TYPES: ['none'] = ['none'];

export function WebViewReportViewer({ printDocument, accessibilityLabel }: ReportViewerProps) {
  // The system can end the web content process in the background, which leaves the view blank.
  const [restartCount, setRestartCount] = useState(0);
  const restartView = () => setRestartCount((count) => count + 1);

  return (
    <WebView
      key={restartCount}
      accessibilityLabel={accessibilityLabel}
      source={{ html: printDocument.html }}
      // A URL outside this list would open in the browser without reaching the handler below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      dataDetectorTypes={DATA_DETECTOR_TYPES}
      textZoom={100}
      onContentProcessDidTerminate={restartView}
      onRenderProcessGone={restartView}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({
  view: { backgroundColor: 'transparent' },
});
