import type { ReactElement } from 'react';
import { RowGroup } from './card';
import type { IconSource } from './icon';
import { ListRow } from './list-row';
import { useOverlays } from './overlay-context';
import { Sheet } from './sheet';

export type SheetAction = {
  label: string;
  description?: string;
  icon?: IconSource;
  isDestructive?: boolean;
  onPress: () => unknown;
};

type ActionSheetProps = { title: string; actions: readonly SheetAction[]; onClose: () => void };

/** A menu. Choosing an action closes the sheet and then runs it through `runAction`. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  const { runAction } = useOverlays();
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map(({ label, description, icon, isDestructive, onPress }, index) => (
          <ListRow
            key={index}
            title={label}
            subtitle={description}
            icon={icon}
            color={isDestructive ? 'error' : undefined}
            trailing={null}
            onPress={() => {
              onClose();
              runAction(onPress);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
