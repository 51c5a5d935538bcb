import type { AssistantProvider } from '../../src/adapters/assistant-provider';

export class FakeAssistantProvider implements AssistantProvider {
  complete(): Promise<string> {
    return Promise.resolve('Draft summary for Mia: worked on backhand');
  }
}
