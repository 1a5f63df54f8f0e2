import type { ComponentType, Ref } from 'react';

export interface PortalWebViewHandle {
  /** Evaluates JavaScript in the top frame. */
  inject(source: string): void;
  goBack(): void;
  reload(): void;
  stopLoading(): void;
}

export interface PortalNavigation {
  url: string;
  canGoBack: boolean;
}

export type PortalFailure = 'network' | 'server' | 'certificate' | 'crash';

export interface PortalWebViewProps {
  ref: Ref<PortalWebViewHandle>;
  initialUrl: string;
  /** Evaluated in the top frame as each document starts. Android may be late by a few scripts. */
  documentStartScript?: string;
  /** Advisory: Android skips it for a POST, and navigates if the answer takes over 250 ms. */
  shouldNavigate(url: string): boolean;
  /** The top frame's URL changed, with or without a new document. */
  onNavigate(navigation: PortalNavigation): void;
  /** The document has loaded. It may be reported again after a same-document navigation. */
  onLoad(navigation: PortalNavigation): void;
  /** Receives a fraction from 0 to 1. */
  onProgress(fraction: number): void;
  /** Any frame can post a message; `senderUrl` is that frame's URL or origin. */
  onMessage(data: string, senderUrl: string): void;
  /** A navigation answered with a file. The web view has not stored it. */
  onDownload(url: string): void;
  /** After a `crash` the component must be remounted. */
  onFailure(failure: PortalFailure): void;
}

export interface PrintJob {
  /** A whole document. The phone's converter runs its scripts, so it must be sanitised. */
  html: string;
  widthPt: number;
  heightPt: number;
  marginPt: number;
  outputPath: string;
}

export interface HtmlPrinter {
  print(job: PrintJob): Promise<void>;
}

export interface PortalPorts {
  htmlPrinter: HtmlPrinter;
  /** Fills its parent. It has no file access. */
  PortalWebView: ComponentType<PortalWebViewProps>;
  /** Returns the bundle of `portal-scripts/entries/<name>.ts`. */
  loadPortalScript(name: string): Promise<string>;
}
