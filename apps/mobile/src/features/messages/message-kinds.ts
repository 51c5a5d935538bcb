import type { MessageKind } from '@tutor/domain';
import type { Tone } from '../../ui';

type KindDisplay = { label: string; pluralLabel: string; tone: Tone; placeholder: string };

export const MESSAGE_KIND_DISPLAY: Record<MessageKind, KindDisplay> = {
  note: { label: 'Note', pluralLabel: 'Notes', tone: 'neutral', placeholder: 'Something to remember' },
  question: {
    label: 'Question',
    pluralLabel: 'Questions',
    tone: 'warning',
    placeholder: 'Something to ask or find out',
  },
  plan: { label: 'Plan', pluralLabel: 'Plans', tone: 'info', placeholder: 'What comes next' },
  update: { label: 'Update', pluralLabel: 'Updates', tone: 'primary', placeholder: 'Progress, a result or news' },
};
