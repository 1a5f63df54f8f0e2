import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { and, eq, gte, isNull } from 'drizzle-orm';
import { useCallback, useRef } from 'react';

import type { Database } from '@/database/createDatabase';
import { items } from '@/database/schema/items';
import { useServices } from '@/modules/services';

interface CaptureRequest {
  startedAt: Date;
  onCaptured: (itemIds: string[]) => void;
}

async function listPhotoIdsSince(database: Database, startedAt: Date): Promise<string[]> {
  const rows = await database
    .select({ id: items.id })
    .from(items)
    .where(and(isNull(items.deletedAt), eq(items.kind, 'photo'), gte(items.createdAt, startedAt)))
    .orderBy(items.createdAt);
  return rows.map(row => row.id);
}

/** Returns a function that opens the GPS camera and, on return, delivers any photos taken there. */
export function usePhotoCapture(
  workFileId: string | null,
): (onCaptured: CaptureRequest['onCaptured']) => void {
  const navigation = useNavigation();
  const { database, ports } = useServices();
  const pendingRequest = useRef<CaptureRequest | null>(null);
  const { mutate: deliverPhotos } = useMutation({
    mutationFn: async ({ startedAt, onCaptured }: CaptureRequest) => {
      const itemIds = await listPhotoIdsSince(database, startedAt);
      if (itemIds.length > 0) onCaptured(itemIds);
    },
  });

  useFocusEffect(
    useCallback(() => {
      if (pendingRequest.current) deliverPhotos(pendingRequest.current);
      pendingRequest.current = null;
    }, [deliverPhotos]),
  );

  return onCaptured => {
    pendingRequest.current = { startedAt: ports.clock.now(), onCaptured };
    navigation.navigate('GpsCamera', { workFileId: workFileId ?? undefined });
  };
}
