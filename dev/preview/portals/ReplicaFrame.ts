import type { PortalWebViewHandle, PortalWebViewProps } from '@/ports/portals';
import {
  answerRequest,
  type ReplicaModule,
  type ReplicaOptions,
} from '@dev/portalReplicas/base/replica';
import type { StaffPortal } from '@dev/portalReplicas/staff/StaffPortal';

import { DEVANAGARI_STYLE } from './devanagariStyle';

const htmlByPath = import.meta.glob<string>('../../portalReplicas/*.html', {
  query: '?raw',
  import: 'default',
});
const modulesByPath = import.meta.glob<ReplicaModule>('../../portalReplicas/*.ts');

/** A replica's document can reach no network. */
const CONTENT_SECURITY_POLICY =
  "default-src data: blob: 'unsafe-inline' 'unsafe-eval'; form-action https:";

/** The part of the Navigation API's event that is used here. */
interface NavigateEvent extends Event {
  destination: { url: string; sameDocument: boolean };
  formData: FormData | null;
}

type FrameWindow = Window & typeof globalThis & { navigation: EventTarget };

async function fetchReplica(request: Request, staffPortal: StaffPortal): Promise<Response> {
  const basePath = `../../portalReplicas/${new URL(request.url).host}`;
  return answerRequest(
    request,
    {
      html: await htmlByPath[`${basePath}.html`]?.(),
      module: await modulesByPath[`${basePath}.ts`]?.(),
    },
    staffPortal,
  );
}

function removeHash(url: string): string {
  return url.split('#')[0] ?? url;
}

/**
 * Shows replicas in a same-origin iframe and reports the portal's URL in place of the frame's.
 * Every navigation and request of the frame is answered by a replica.
 */
export class ReplicaFrame implements PortalWebViewHandle {
  private documentUrls: string[] = [];

  constructor(
    private readonly frame: HTMLIFrameElement,
    private readonly options: ReplicaOptions,
    private readonly staffPortal: StaffPortal,
    private readonly getProps: () => PortalWebViewProps,
  ) {
    Object.assign(frame, { attachReplica: () => this.attach() });
    frame.addEventListener('load', () => {
      if (this.documentUrls.length > 0) this.getProps().onLoad(this.getNavigation());
    });
  }

  async open(url: string, init?: RequestInit): Promise<void> {
    // The frame's own navigation was prevented, or comes only after the answer.
    this.frame.contentWindow?.dispatchEvent(new Event('beforeunload'));
    this.getProps().onProgress(0.3);
    if (this.options.loadFailure) return this.getProps().onFailure('server');
    const response = await fetchReplica(new Request(url, init), this.staffPortal);
    if (!response.headers.get('Content-Type')?.startsWith('text/html')) {
      this.getProps().onProgress(1);
      return this.getProps().onDownload(url);
    }
    const prelude = `<!doctype html><meta charset="utf-8">
      <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
      <base href="${encodeURI(removeHash(url))}"><script>frameElement.attachReplica()</script>`;
    const blob = new Blob([prelude, DEVANAGARI_STYLE, await response.text()], {
      type: 'text/html',
    });
    this.documentUrls.push(url);
    this.frame.contentWindow?.location.replace(URL.createObjectURL(blob) + new URL(url).hash);
  }

  inject(source: string): void {
    // The parameter shadows the frame's own location, which the script's origin check reads.
    const location = new URL(this.getNavigation().url);
    const frameWindow = this.frame.contentWindow as FrameWindow | null;
    // Between two documents there is no bridge, and the script is lost, as it can be on a phone.
    if (!frameWindow || !('ReactNativeWebView' in frameWindow)) return;
    new frameWindow.Function('location', source)(location);
  }

  goBack(): void {
    this.documentUrls.pop();
    this.reload();
  }

  reload(): void {
    void this.open(this.documentUrls.pop() ?? this.getProps().initialUrl);
  }

  stopLoading(): void {
    this.frame.contentWindow?.stop();
  }

  private getNavigation(): { url: string; canGoBack: boolean } {
    const hash = this.frame.contentWindow?.location.hash ?? '';
    const url = removeHash(this.documentUrls.at(-1) ?? this.getProps().initialUrl) + hash;
    return { url, canGoBack: this.documentUrls.length > 1 };
  }

  private attach(): void {
    const frameWindow = this.frame.contentWindow as FrameWindow;
    const fetchLocal = frameWindow.fetch.bind(frameWindow);
    Object.assign(frameWindow, {
      replicaOptions: this.options,
      ReactNativeWebView: {
        postMessage: (data: string) => this.getProps().onMessage(data, this.getNavigation().url),
      },
      fetch: (input: string, init?: RequestInit) => {
        const url = new URL(input, this.getNavigation().url);
        return url.protocol === 'https:'
          ? fetchReplica(new Request(url, init), this.staffPortal)
          : fetchLocal(input);
      },
    });
    // The frame shares its history with the app's page.
    frameWindow.history.back = () => this.goBack();
    const reportNavigation = (): void => this.getProps().onNavigate(this.getNavigation());
    frameWindow.addEventListener('hashchange', reportNavigation);
    frameWindow.navigation.addEventListener('navigate', event =>
      this.handleNavigate(event as NavigateEvent),
    );
    reportNavigation();
    this.inject(this.getProps().documentStartScript ?? '');
  }

  private handleNavigate(event: NavigateEvent): void {
    const { url } = event.destination;
    if (url.startsWith('blob:')) return;
    event.preventDefault();
    if (!this.getProps().shouldNavigate(url)) return;
    const fields = event.formData && ([...event.formData] as [string, string][]);
    void this.open(url, fields ? { method: 'POST', body: new URLSearchParams(fields) } : undefined);
  }
}
