import type { Message, MessageKind } from './message';

const HEADINGS: Record<MessageKind, string> = {
  note: 'A note about',
  question: 'A question about',
  plan: 'The plan for',
  update: 'An update on',
};

type SharedMessageParameters = { message: Message; studentName: string; professionalName: string };

/** Returns the text that a student or guardian receives. */
export function formatSharedMessage({ message, studentName, professionalName }: SharedMessageParameters): string {
  return [`${HEADINGS[message.kind]} ${studentName}:`, message.body, professionalName].join('\n\n');
}
