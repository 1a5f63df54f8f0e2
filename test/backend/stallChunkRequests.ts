/** Leaves every chunk request unanswered. Resolves when the first one is sent. */
export function stallChunkRequests(ports): Promise<void> {
  const { sendHttpRequest } = ports;
  return new Promise(resolve => {
    ports.sendHttpRequest = request =>
      request.url.includes('/media/') ? new Promise(() => resolve()) : sendHttpRequest(request);
  });
}
