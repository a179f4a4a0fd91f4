import { render, screen } from '@testing-library/react-native';

import { A4_PAPER } from '@/features/report/paper';

import { WebViewReportViewer } from './web-view-report-viewer';

test('loads the document with scripts and navigation off', () => {
  render(
    <WebViewReportViewer
      printDocument={{ html: '<p>Report</p>', paper: A4_PAPER }}
      accessibilityLabel="Report"
    />,
  );
  const { source, javaScriptEnabled, onShouldStartLoadWithRequest } =
    screen.getByLabelText('Report').props;

  expect(source).toEqual({ html: '<p>Report</p>' });
  expect(javaScriptEnabled).toBe(false);
  expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
});
