import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { PermissionDeniedState, Screen, ScreenHeader } from '../../../ui';
import { useReplica } from '../../../workspace';
import { useCameraAccess } from './use-camera-access';
import type { Recording } from './use-recording';
import { Viewfinder } from './viewfinder';

type CameraScreenProps = { studentId?: string; onRecorded: (recording: Recording) => void };

export function CameraScreen({ studentId, onRecorded }: CameraScreenProps): ReactElement {
  const access = useCameraAccess();
  // The camera must not keep running under a screen that a notification opened.
  const isFocused = useIsFocused();
  const student = useReplica().findRow('students', studentId);
  const isDenied = access?.hasCamera === false;

  return (
    <Screen scrollable={isDenied} header={<ScreenHeader leading="close" title={student?.name ?? 'New video'} />}>
      {isDenied && (
        <PermissionDeniedState
          icon={CameraOff}
          title="Camera access is off"
          message="Allow the camera in Settings to record your students and review their technique."
        />
      )}
      {access?.hasCamera && isFocused && (
        <Viewfinder studentId={student?.id ?? null} hasMicrophone={access.hasMicrophone} onRecorded={onRecorded} />
      )}
    </Screen>
  );
}
