import type { ReactElement } from 'react';
import { IconBadge, type IconSource } from './icon';
import { Column } from './layout';
import { Text } from './text';
import type { Tone } from './tokens';

export type ScreenIntroProps = {
  icon: IconSource;
  tone?: Tone;
  title: string;
  message: string;
  /** A status is centered; the introduction of a form is aligned with its fields. */
  align?: 'left' | 'center';
};

/** Opens a screen that explains a status, or one action before the user takes it. */
export function ScreenIntro({ icon, tone, title, message, align = 'left' }: ScreenIntroProps): ReactElement {
  return (
    <Column gap="md" align={align === 'center' ? 'center' : 'stretch'}>
      <IconBadge icon={icon} tone={tone} size={56} />
      <Column gap="xs">
        <Text role="heading" variant="title" align={align}>
          {title}
        </Text>
        <Text color="onSurfaceVariant" align={align}>
          {message}
        </Text>
      </Column>
    </Column>
  );
}
