import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '@/components/ui';
import { useUnitFormatter } from '@/modules/units';

/** States the bigha value in use, and leads to its settings. */
export function BighaRow(): ReactElement {
  const navigation = useNavigation();
  const units = useUnitFormatter();
  return (
    <RowGroup>
      <ListRow
        icon={MapIcon}
        title={units.getBighaName()}
        subtitle={units.formatBighaDefinition()}
        onPress={() => navigation.navigate('BighaSettings')}
      />
    </RowGroup>
  );
}
