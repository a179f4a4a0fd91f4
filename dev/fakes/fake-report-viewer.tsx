import { Text } from 'react-native';

import type { ReportViewerProps } from '@/application/ports/export';

/** Renders the HTML source as text, for tests to inspect. */
export function FakeReportViewer({ printDocument, accessibilityLabel }: ReportViewerProps) {
  return <Text accessibilityLabel={accessibilityLabel}>{printDocument.html}</Text>;
}
