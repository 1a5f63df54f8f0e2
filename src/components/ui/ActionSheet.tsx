import type { ReactElement } from 'react';

import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconComponent;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionSheetProps extends Pick<SheetProps, 'isVisible' | 'title' | 'onClose'> {
  /** A false entry is skipped, so that an action can be written as `condition && {...}`. */
  actions: (SheetAction | false)[];
}

/** A menu in a bottom sheet, which closes on selection. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet isFlush {...sheetProps}>
      {actions
        .filter(action => action !== false)
        .map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'primary'}
            isDisabled={action.isDisabled}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
    </Sheet>
  );
}
