import type { MessageKind } from '@tutor/domain';
import type { Tone } from '../../ui';

type KindDisplay = { pluralLabel: string; tone: Tone; placeholder: string };

export const MESSAGE_KIND_DISPLAY: Record<MessageKind, KindDisplay> = {
  note: { pluralLabel: 'Notes', tone: 'neutral', placeholder: 'Something to remember' },
  question: { pluralLabel: 'Questions', tone: 'warning', placeholder: 'Something to ask or find out' },
  plan: { pluralLabel: 'Plans', tone: 'info', placeholder: 'What comes next' },
  update: { pluralLabel: 'Updates', tone: 'primary', placeholder: 'Progress, a result or news' },
};
