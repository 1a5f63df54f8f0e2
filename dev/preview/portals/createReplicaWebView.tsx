import { type ComponentType, useEffect, useImperativeHandle, useRef, useState } from 'react';

import { useLatest } from '@/hooks/useLatest';
import type { PortalWebViewProps } from '@/ports/portals';
import type { ReplicaOptions } from '@dev/portalReplicas/base/replica';
import type { StaffPortal } from '@dev/portalReplicas/staff/StaffPortal';

import { ReplicaFrame } from './ReplicaFrame';

const LABEL_STYLE = {
  padding: 2,
  background: '#5b21b6',
  color: 'white',
  font: '600 11px sans-serif',
  textAlign: 'center',
} as const;

export function createReplicaWebView(
  options: ReplicaOptions,
  staffPortal: StaffPortal,
): ComponentType<PortalWebViewProps> {
  return function ReplicaWebView(props) {
    const propsRef = useLatest(props);
    const frameRef = useRef<HTMLIFrameElement>(null);
    const replicaRef = useRef<ReplicaFrame>(null);
    const [initialUrl] = useState(props.initialUrl);
    useImperativeHandle(props.ref, () => ({
      inject: source => replicaRef.current?.inject(source),
      goBack: () => replicaRef.current?.goBack(),
      reload: () => replicaRef.current?.reload(),
      stopLoading: () => replicaRef.current?.stopLoading(),
    }));
    useEffect(() => {
      if (!frameRef.current) return;
      replicaRef.current = new ReplicaFrame(
        frameRef.current,
        options,
        staffPortal,
        () => propsRef.current,
      );
      void replicaRef.current.open(initialUrl);
    }, [initialUrl, propsRef]);
    return (
      <div style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 }}>
        <div style={LABEL_STYLE}>REPLICA with sample data, not the official portal</div>
        <iframe
          ref={frameRef}
          title="Portal replica"
          sandbox="allow-scripts allow-same-origin allow-forms allow-modals"
          style={{ flex: 1, minHeight: 0, border: 0, background: 'white' }}
        />
      </div>
    );
  };
}
