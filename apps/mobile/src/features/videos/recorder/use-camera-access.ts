import { useEffect, useState } from 'react';
import { useAdapters } from '../../../adapters/adapters-context';
import type { CameraAccess } from '../../../adapters/video/video-adapters';
import { useForegroundEffect } from '../../../react/use-foreground-effect';
import { useOverlays } from '../../../ui';

/** Null while the system's prompts are open. It is read again when the user returns from Settings. */
export function useCameraAccess(): CameraAccess | null {
  const { cameraPermissions } = useAdapters();
  const { runAction } = useOverlays();
  const [access, setAccess] = useState<CameraAccess | null>(null);
  useEffect(() => runAction(() => cameraPermissions.requestAccess().then(setAccess)), [cameraPermissions, runAction]);
  useForegroundEffect(() => {
    if (access) setAccess(cameraPermissions.getAccess());
  });
  return access;
}
