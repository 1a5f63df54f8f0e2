import { usePermission } from '@/hooks/usePermission';

/** False once the microphone is denied. Every way to start a voice note is then hidden. */
export function useCanRecord(): boolean {
  return usePermission('microphone').status !== 'denied';
}
