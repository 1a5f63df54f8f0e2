import { createStore } from 'zustand/vanilla';

import type { SurveyGata } from '@/database/schema/survey';
import { surveyHooksScript } from '@contracts/portalScripts/survey';

import { releasePortal } from '../releasePortal';
import type { EngineOptions, Runner, RunPhase, RunState } from '../types';
import { PortalDriver, type Timeouts } from './PortalDriver';
import { Run, type RunListener } from './Run';
import { RunPausedError } from './stops';

const DEFAULT_TIMEOUTS: Timeouts = { timeoutMs: 30_000, idleTimeoutMs: 3000 };
const DURATION_SAMPLE_COUNT = 20;

export function createRunner(
  { services, session, jobId }: EngineOptions,
  timeouts: Timeouts = DEFAULT_TIMEOUTS,
): Runner {
  const { clock, network } = services.ports;
  const store = createStore<RunState>(() => ({ phase: { status: 'idle' }, gataDurationMs: null }));
  const setPhase = (phase: RunPhase): void => store.setState({ phase });
  let current: { controller: AbortController; completion: Promise<void> } | null = null;
  let resolveQuestion: ((answer: string) => void) | null = null;
  let durationsMs: number[] = [];
  let gataStartMs = 0;

  async function ask(phase: RunPhase & { gata: SurveyGata }, signal: AbortSignal): Promise<string> {
    const askedMs = clock.now().getTime();
    // The page is the user's for now, and so are its dialogs.
    await releasePortal(session, signal);
    const answer = await new Promise<string>((resolve, reject) => {
      const handleAbort = (): void => reject(new RunPausedError('user'));
      if (signal.aborted) return handleAbort();
      signal.addEventListener('abort', handleAbort);
      resolveQuestion = text => {
        signal.removeEventListener('abort', handleAbort);
        resolve(text);
      };
      setPhase(phase);
    });
    gataStartMs += clock.now().getTime() - askedMs;
    return answer;
  }

  function answer(status: 'confirming' | 'deciding', text: string): void {
    const { phase } = store.getState();
    if (phase.status !== status) return;
    setPhase({ status: 'running', gata: phase.gata });
    resolveQuestion?.(text);
  }

  function createListener(signal: AbortSignal): RunListener {
    return {
      handleGataStart: gata => {
        gataStartMs = clock.now().getTime();
        setPhase({ status: 'running', gata });
      },
      handleGataEnd: () => {
        durationsMs = [...durationsMs, clock.now().getTime() - gataStartMs].slice(
          -DURATION_SAMPLE_COUNT,
        );
        const totalMs = durationsMs.reduce((sum, durationMs) => sum + durationMs, 0);
        store.setState({ gataDurationMs: totalMs / durationsMs.length });
      },
      askForConfirmation: (gata, values) => ask({ status: 'confirming', gata, values }, signal),
      askForDecision: (gata, options) => ask({ status: 'deciding', gata, options }, signal),
    };
  }

  async function run(controller: AbortController): Promise<void> {
    const { signal } = controller;
    let hasGoneOffline = false;
    let finalPhase: RunPhase = { status: 'idle' };
    setPhase({ status: 'running', gata: null });
    const unsubscribe = network.subscribe(isOnline => {
      if (isOnline) return;
      hasGoneOffline = true;
      controller.abort();
    });
    try {
      await session.runInEveryDocument(surveyHooksScript);
      const driver = new PortalDriver(session, timeouts, signal);
      const pause = await new Run(services, jobId, driver, createListener(signal)).processGatas();
      const isOffline = hasGoneOffline && pause?.reason !== 'lockUncertain';
      finalPhase = pause
        ? { status: 'paused', ...pause, reason: isOffline ? 'offline' : pause.reason }
        : { status: 'finished' };
    } finally {
      unsubscribe();
      void releasePortal(session);
      current = null;
      setPhase(finalPhase);
    }
  }

  return {
    store,
    start: () => {
      const controller = new AbortController();
      current ??= { controller, completion: run(controller) };
      return current.completion;
    },
    pause: () => current?.controller.abort(),
    confirm: () => answer('confirming', ''),
    decide: decision => answer('deciding', decision),
  };
}
