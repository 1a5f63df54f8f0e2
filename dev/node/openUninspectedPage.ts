import { EventEmitter, once } from 'node:events';

import type { Browser } from 'playwright-core';

export interface UninspectedPage {
  /** Emits each DevTools protocol event under its method name. */
  events: EventEmitter;
  /** Sends a DevTools protocol command, and resolves with its result. */
  send(method: string, parameters?: object): Promise<unknown>;
  close(): Promise<void>;
}

interface ProtocolMessage {
  id?: number;
  result?: unknown;
  error?: { message: string };
  method?: string;
  params?: unknown;
}

/**
 * Opens a blank page outside Playwright's contexts. Playwright enables the network inspector in its
 * own pages, which slows every file read and keeps a copy of the file in the renderer's memory.
 */
export async function openUninspectedPage(browser: Browser): Promise<UninspectedPage> {
  const session = await browser.newBrowserCDPSession();
  const { targetId } = await session.send('Target.createTarget', { url: 'about:blank' });
  const { sessionId } = await session.send('Target.attachToTarget', { targetId, flatten: false });
  // Each pending command holds a listener, and a merge has one for each file.
  const events = new EventEmitter().setMaxListeners(0);
  session.on('Target.receivedMessageFromTarget', event => {
    const message = JSON.parse(event.message) as ProtocolMessage;
    if (message.method) events.emit(message.method, message.params);
    else events.emit(`response ${message.id}`, message);
  });

  let commandCount = 0;
  return {
    events,
    async send(method, parameters = {}) {
      const id = ++commandCount;
      const message = JSON.stringify({ id, method, params: parameters });
      const [[response]] = await Promise.all([
        once(events, `response ${id}`) as Promise<[ProtocolMessage]>,
        session.send('Target.sendMessageToTarget', { sessionId, message }),
      ]);
      if (response.error) throw new Error(`${method} failed: ${response.error.message}`);
      return response.result;
    },
    async close() {
      await session.send('Target.closeTarget', { targetId });
      await session.detach();
    },
  };
}
