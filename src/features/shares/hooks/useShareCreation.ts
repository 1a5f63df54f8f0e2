import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/api';
import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/modules/services';
import { useSettings } from '@/modules/settings';
import { findColleague } from '@contracts/api/shares';

import { composeItemPdf } from '../services/composeItemPdf';
import {
  type CreatedShare,
  createShareUpload,
  type ShareSettings,
  type ShareUpload,
} from '../services/createShareUpload';
import type { ShareSelection } from '../services/sharedRows';
import { useTransfer } from './useTransfer';

export interface ShareCreation {
  /** Has the sender confirm a colleague's name, then uploads. The same settings resume an upload. */
  submit: (settings: ShareSettings) => void;
  cancel: () => void;
  clearError: () => void;
  isLookingUp: boolean;
  isUploading: boolean;
  fraction: number;
  error: Error | null;
  createdShare: CreatedShare | undefined;
}

export function useShareCreation(selection: ShareSelection): ShareCreation {
  const { t } = useTranslation('shares');
  const services = useServices();
  const confirm = useConfirm();
  const { lang: language } = useSettings();
  const unfinishedRef = useRef<{ settingsJson: string; upload: ShareUpload } | null>(null);
  useEffect(() => () => void unfinishedRef.current?.upload.discard(), []);

  async function discardUnfinished(): Promise<void> {
    const upload = unfinishedRef.current?.upload;
    unfinishedRef.current = null;
    await upload?.discard();
  }

  const transfer = useTransfer(async (settings: ShareSettings, options) => {
    const settingsJson = JSON.stringify(settings);
    if (unfinishedRef.current?.settingsJson !== settingsJson) await discardUnfinished();
    unfinishedRef.current ??= {
      settingsJson,
      upload: createShareUpload(services, selection, settings),
    };
    const share = await unfinishedRef.current.upload.run({
      ...options,
      composePdf: item => composeItemPdf(services, item, { language, signal: options.signal }),
    });
    unfinishedRef.current = null;
    return share;
  });
  const lookup = useMutation({
    mutationFn: (code: string) => callApi(services.ports, findColleague, { code }),
    meta: { isErrorShownInline: true },
  });

  async function confirmAndUpload(name: string, settings: ShareSettings): Promise<void> {
    const isConfirmed = await confirm({
      title: t('create.confirmTitle', { name }),
      message: t('create.confirmMessage'),
      confirmLabel: t('create.confirm'),
    });
    if (isConfirmed) transfer.mutation.mutate(settings);
  }

  function clearError(): void {
    lookup.reset();
    transfer.mutation.reset();
  }

  function submit(settings: ShareSettings): void {
    clearError();
    if (settings.colleagueCode === null) transfer.mutation.mutate(settings);
    else
      lookup.mutate(settings.colleagueCode, {
        onSuccess: ({ name }) => void confirmAndUpload(name, settings),
      });
  }

  return {
    submit,
    clearError,
    cancel: () => {
      transfer.cancel();
      void discardUnfinished();
    },
    isLookingUp: lookup.isPending,
    isUploading: transfer.mutation.isPending,
    fraction: transfer.fraction,
    error: lookup.error ?? transfer.mutation.error,
    createdShare: transfer.mutation.data,
  };
}
