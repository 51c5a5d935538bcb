import type { ReactNode } from 'react';

export function VideoUploadProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
