import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LabelledAction } from './Button';
import { LinkRow } from './Rows';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends LabelledAction {
  detail?: string;
  danger?: boolean;
  disabled?: boolean;
}

interface ActionSheetProps extends Pick<SheetProps, 'visible' | 'onClose' | 'title' | 'subtitle'> {
  /** `false` entries are skipped, so `isAdmin && { … }` works. */
  actions: readonly (SheetAction | false)[];
}

export function ActionSheet({ actions, ...sheet }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <View>
        {actions.map(
          (action) =>
            action && (
              <LinkRow
                key={action.label}
                {...action}
                bare
                chevron={false}
                onPress={() => {
                  sheet.onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
