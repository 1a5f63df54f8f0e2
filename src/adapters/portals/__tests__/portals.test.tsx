import { render, screen } from '@testing-library/react-native';
import { moveFile } from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';

import { htmlPrinter } from '../htmlPrinter';
import { PortalWebView } from '../PortalWebView';

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));

const ORIGIN = 'https://upbhulekh.gov.in';

function renderWebView() {
  const events = {
    shouldNavigate: jest.fn(() => false),
    onNavigate: jest.fn(),
    onLoad: jest.fn(),
    onProgress: jest.fn(),
    onMessage: jest.fn(),
    onDownload: jest.fn(),
    onFailure: jest.fn(),
  };
  render(<PortalWebView ref={null} initialUrl={ORIGIN} {...events} />);
  return { events, props: screen.getByTestId('portal-web-view').props };
}

describe('the portal web view', () => {
  it("reports Android's download message as a download", () => {
    const { events, props } = renderWebView();

    props.onMessage({ nativeEvent: { data: `download:${ORIGIN}/copy`, url: ORIGIN } });

    expect(events.onDownload).toHaveBeenCalledWith(`${ORIGIN}/copy`);
  });

  it('ignores a download message from an unlisted frame', () => {
    const { events, props } = renderWebView();

    props.onMessage({
      nativeEvent: { data: `download:${ORIGIN}/copy`, url: 'https://example.test' },
    });

    expect(events.onDownload).not.toHaveBeenCalled();
  });

  it('restricts the top frame and not an embedded one', () => {
    const { onShouldStartLoadWithRequest } = renderWebView().props;
    const url = 'https://example.test/';

    expect(onShouldStartLoadWithRequest({ url })).toBe(false);
    expect(onShouldStartLoadWithRequest({ url, isTopFrame: false })).toBe(true);
  });

  it.each([
    [{ code: 3, description: 'SSL error: The certificate has expired' }, 'certificate'],
    [{ domain: 'NSURLErrorDomain', code: -1202, description: '' }, 'certificate'],
    [{ code: -2, description: 'net::ERR_NAME_NOT_RESOLVED' }, 'network'],
  ])('classifies the error %j', (nativeEvent, expected) => {
    const { events, props } = renderWebView();

    props.onError({ nativeEvent, preventDefault: jest.fn() });

    expect(events.onFailure).toHaveBeenCalledWith(expected);
  });
});

it('moves a printed file from the private cache into the data root', async () => {
  jest.mocked(generatePDF).mockResolvedValue({ filePath: '/cache/page.pdf' });
  const job = { html: '<p>', widthPt: 595, heightPt: 774, marginPt: 24, outputPath: 'tmp/a.pdf' };

  await htmlPrinter.print(job);

  expect(moveFile).toHaveBeenCalledWith('/cache/page.pdf', '/documents/data/tmp/a.pdf');
});
