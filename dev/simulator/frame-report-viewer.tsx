import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReportViewerProps } from '@/application/ports/export';
import { getPreviewWidthPx } from '@/features/report/paper';

/** Fits the page to the width of the view, as a phone's web view does from the viewport tag. */
export function FrameReportViewer({ printDocument, accessibilityLabel }: ReportViewerProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const previewWidthPx = getPreviewWidthPx(printDocument.paper);
  const scale = size.width / previewWidthPx;

  return (
    <View style={styles.view} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {scale > 0 && (
        <iframe
          title={accessibilityLabel}
          sandbox=""
          srcDoc={printDocument.html}
          style={{
            position: 'absolute',
            width: previewWidthPx,
            height: size.height / scale,
            border: 0,
            transform: `scale(${scale})`,
            transformOrigin: '0 0',
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
});
