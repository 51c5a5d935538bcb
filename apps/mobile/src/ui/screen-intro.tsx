import type { ReactElement } from 'react';
import { IconBadge, type IconSource } from './icon';
import { Column } from './layout';
import { Text } from './text';

type ScreenIntroProps = { icon: IconSource; title: string; message: string };

/** Opens a screen that explains one action before the user takes it. */
export function ScreenIntro({ icon, title, message }: ScreenIntroProps): ReactElement {
  return (
    <Column gap="md">
      <IconBadge icon={icon} size={56} />
      <Column gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="onSurfaceVariant">{message}</Text>
      </Column>
    </Column>
  );
}
