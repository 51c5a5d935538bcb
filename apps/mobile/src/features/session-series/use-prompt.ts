import { useState } from 'react';

type OpenPrompt<Request, Answer> = { request: Request; closePrompt: (answer: Answer | null) => void };

/** Lets a save wait for a sheet. Render the sheet while the prompt is open; a dismissed prompt answers null. */
export function usePrompt<Request, Answer>(): [
  prompt: OpenPrompt<Request, Answer> | null,
  requestAnswer: (request: Request) => Promise<Answer | null>,
] {
  const [prompt, setPrompt] = useState<OpenPrompt<Request, Answer> | null>(null);

  function requestAnswer(request: Request): Promise<Answer | null> {
    return new Promise((resolve) => {
      function closePrompt(answer: Answer | null): void {
        setPrompt(null);
        resolve(answer);
      }
      setPrompt({ request, closePrompt });
    });
  }

  return [prompt, requestAnswer];
}
