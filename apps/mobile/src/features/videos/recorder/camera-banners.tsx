import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useAdapters } from '../../../adapters/adapters-context';
import { Banner, Button, Row, useOverlays } from '../../../ui';

type CameraErrorBannerProps = { onRetry: () => void; onRetryWithoutAudio?: () => void };

export function CameraErrorBanner({ onRetry, onRetryWithoutAudio }: CameraErrorBannerProps): ReactElement {
  return (
    <Banner
      icon={CircleAlert}
      tone="error"
      title="Couldn't record."
      message="A call or another app may be using the camera or microphone, or your phone may be full."
    >
      <Row>
        <Button compact grow label="Try again" onPress={onRetry} />
        {onRetryWithoutAudio && (
          <Button compact grow variant="neutral" label="Turn sound off" onPress={onRetryWithoutAudio} />
        )}
      </Row>
    </Banner>
  );
}

export function NoAudioBanner({ hasMicrophone }: { hasMicrophone: boolean }): ReactElement {
  const { device } = useAdapters();
  const { runAction } = useOverlays();
  const title = 'Recording without sound.';
  if (hasMicrophone) return <Banner icon={MicOff} title={title} />;
  return (
    <Banner
      icon={MicOff}
      title={title}
      message="Allow the microphone in Settings to add it."
      onPress={() => runAction(device.openSettings)}
    />
  );
}
