import type { JobProgress } from '../../hooks/queries';
import type { PortalPurpose } from '../../routes';
import type { JobPortal } from './useJobPortal';

export interface FooterProps {
  progress: JobProgress;
  /** Shows the portal for a purpose, or the overview without one. */
  onSetPurpose: (purpose?: PortalPurpose) => void;
}

export interface PanelProps extends FooterProps {
  portal: JobPortal;
}
