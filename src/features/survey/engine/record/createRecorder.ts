import { createStore } from 'zustand/vanilla';

import type { SurveyGata } from '@/database/schema/survey';
import { AppError } from '@/domain/AppError';
import { parseNumber } from '@/domain/numbers/parseNumber';
import { parseSwitchValue } from '@/domain/portals/shownValues';
import {
  type RecordEvent,
  type RowCandidate,
  surveyHooksScript,
  surveyRecordScript,
} from '@contracts/portalScripts/survey';
import { COLUMNS } from '@contracts/survey/gatas';
import { macroSchema, type PortalMessage } from '@contracts/survey/macro';

import { readGata, resolveGata, updateGata } from '../gataRepository';
import { type GataValues, getLandKind, resolveGataValues } from '../gataValues';
import { readJob } from '../jobRepository';
import { isPress } from '../macro/steps';
import { saveMacro } from '../macroRepository';
import { readEmployeeCodes } from '../readEmployeeCodes';
import { releasePortal } from '../releasePortal';
import type { EngineOptions, Recorder, RecorderState } from '../types';
import { appendAction, appendMessages, appendRequest } from './appendEvent';
import { draftMacro, hasSeenLock, type Recording } from './draftMacro';

/** The wait before trying again on a page that did not run the script, such as another site's. */
const RETRY_DELAY_MS = 250;

interface ActiveRecording extends Omit<Recording, 'steps'> {
  storedGata: SurveyGata;
  controller: AbortController;
  hasPressed: boolean;
  /** What the page showed before the first step. */
  earlyMessages: PortalMessage[];
}

/** Numbers and switch words are left out: they appear in too many cells to identify a row. */
function listRowCandidates({ no, code, rows }: GataValues): RowCandidate[] {
  const cells = rows
    .flatMap(row => Object.entries(row))
    .filter(
      ([, text]) =>
        parseNumber(text.split('/')[0] ?? '') === null && parseSwitchValue(text) === null,
    );
  return [[COLUMNS.no, no], [COLUMNS.code, code], ...cells].flatMap(([column, text]) =>
    column && text ? { column, text } : [],
  );
}

export function createRecorder({ services, session, jobId }: EngineOptions): Recorder {
  const store = createStore<RecorderState>(() => ({ status: 'idle', steps: [] }));
  let active: ActiveRecording | null = null;

  function handleEvent(recording: ActiveRecording, event: RecordEvent): void {
    const { steps } = store.getState();
    if (event.type === 'page') {
      // What came before a login cannot be replayed after it.
      if (event.secret === 'login') recording.earlyMessages = [];
      store.setState({
        status: event.secret ? 'waitingForLogin' : 'recording',
        steps: event.secret === 'login' ? [] : steps,
      });
    } else if (event.type === 'request') {
      store.setState({ steps: appendRequest(steps) });
    } else if (event.type === 'message') {
      if (steps.length === 0) recording.earlyMessages.push(event.message);
      store.setState({ steps: appendMessages(steps, [event.message]) });
    } else {
      if (steps.length === 0) recording.startPath = event.path;
      const newSteps = appendMessages(
        appendAction(steps, event.action),
        recording.earlyMessages.splice(0),
      );
      recording.hasPressed ||= newSteps.some(isPress);
      store.setState({ steps: newSteps });
    }
  }

  /** Each document needs the script anew. */
  async function listen(recording: ActiveRecording): Promise<void> {
    const { signal } = recording.controller;
    const input = { rowCandidates: listRowCandidates(recording.gata) };
    let silentCallCount = 0;
    while (!signal.aborted) {
      silentCallCount++;
      const onEvent = (event: RecordEvent): void => {
        silentCallCount = 0;
        handleEvent(recording, event);
      };
      await session.run(surveyRecordScript, input, { signal, onEvent }).catch(() => undefined);
      if (silentCallCount > 1)
        await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }

  function stop(): void {
    active?.controller.abort();
    active = null;
    void releasePortal(session);
    store.setState({ status: 'idle', steps: [] });
  }

  async function cancel(): Promise<void> {
    const recording = active;
    if (!recording) return;
    stop();
    if (recording.hasPressed) return;
    const { id, isLockPending } = recording.storedGata;
    await updateGata(services, id, { isLockPending });
  }

  async function start(gataId: string): Promise<void> {
    await cancel();
    const job = await readJob(services.database, jobId);
    const employeeCodes = await readEmployeeCodes(services, job.passKind);
    if (!employeeCodes) throw new AppError('passRequired', `No ${job.passKind} pass is active.`);
    const storedGata = await readGata(services.database, gataId);
    await session.runInEveryDocument(surveyHooksScript);
    // The user is about to lock it, and the app may be killed before the recording ends.
    await updateGata(services, gataId, { isLockPending: true });
    active = {
      job,
      gata: resolveGataValues(job, storedGata),
      storedGata,
      employeeCodes,
      startPath: '/',
      controller: new AbortController(),
      hasPressed: false,
      earlyMessages: [],
    };
    store.setState({ status: 'waitingForLogin', steps: [] });
    void listen(active);
  }

  const finish: Recorder['finish'] = async () => {
    const { steps } = store.getState();
    if (!active || !steps.some(isPress))
      throw new AppError('recordingEmpty', 'No press was recorded.');
    const { job, storedGata } = active;
    const savedMacro = await saveMacro(services, {
      passKind: job.passKind,
      landKind: getLandKind(job, storedGata),
      macro: macroSchema.parse(draftMacro({ ...active, steps })),
    });
    // Otherwise the lock stays pending, and the user is asked about it.
    if (hasSeenLock(savedMacro.macro, job.passKind))
      await resolveGata(services, storedGata.id, true);
    stop();
    return savedMacro;
  };

  return { store, start, finish, cancel };
}
