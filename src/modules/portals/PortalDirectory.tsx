import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeader } from '@/components/ui';
import { getHostName } from '@/domain/portals/navigationPolicy';
import { PORTAL_GROUPS, PORTAL_URLS, type PortalGroup } from '@/domain/portals/portalList';

/** The listed portals with their host names. Omit `groups` to show all of them. */
export function PortalDirectory({
  groups = Object.keys(PORTAL_GROUPS) as PortalGroup[],
}: {
  groups?: PortalGroup[];
}): ReactElement[] {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  return groups.flatMap(group => [
    <SectionHeader key={`${group}-title`} title={t(`groups.${group}`)} />,
    <RowGroup key={group}>
      {PORTAL_GROUPS[group].map(portalId => (
        <ListRow
          key={portalId}
          title={t(`portals.${portalId}`)}
          subtitle={getHostName(PORTAL_URLS[portalId])}
          onPress={() => navigation.navigate('Portal', { portalId })}
        />
      ))}
    </RowGroup>,
  ]);
}
