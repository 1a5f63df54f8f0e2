import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { useIsRecognitionPaused, useRecognitionPause } from '../recognitionPause';

function createRenderer() {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const wrapper = ({ children }) => (
    <QueryClientProvider client={client}>{children}</QueryClientProvider>
  );
  return <Result,>(hook: () => Result) => renderHook(hook, { wrapper });
}

test('recognition stays paused while one of two portals is still open', () => {
  const render = createRenderer();
  render(useRecognitionPause);
  render(useRecognitionPause).unmount();
  expect(render(useIsRecognitionPaused).result.current).toBe(true);
});

test('recognition resumes when the last portal closes', async () => {
  const render = createRenderer();
  const portal = render(useRecognitionPause);
  const { result } = render(useIsRecognitionPaused);
  portal.unmount();
  await waitFor(() => expect(result.current).toBe(false));
});
