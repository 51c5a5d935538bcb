import type { Video } from '@tutor/domain';
import { useState, type ReactElement } from 'react';
import { useReplica } from '../../../workspace';
import { VideoRoute } from '../video-route';
import { ComparisonPlayer } from './comparison-player';
import { SecondVideoPicker } from './second-video-picker';

export function ComparisonScreen(): ReactElement {
  return <VideoRoute Content={Comparison} />;
}

function Comparison({ video }: { video: Video }): ReactElement {
  const [secondVideoId, setSecondVideoId] = useState<string | null>(null);
  const secondVideo = useReplica().findRow('videos', secondVideoId);
  if (!secondVideo) return <SecondVideoPicker firstVideo={video} onSelect={setSecondVideoId} />;
  return <ComparisonPlayer firstVideo={video} secondVideo={secondVideo} onChangeVideo={() => setSecondVideoId(null)} />;
}
