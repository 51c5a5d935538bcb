import { formatMonthDay, getLocalDate, type Video } from '@tutor/domain';
import { router, useNavigation } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ActionSheet, closeScreen, IconButton, ScreenHeader, type SheetAction } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { useDeleteVideo } from '../videos/use-delete-video';
import { useShareVideo } from './use-share-video';

export function ReviewHeader({ video }: { video: Video }): ReactElement {
  const { timeZone, today } = useDisplay();
  const student = useReplica().getRow('students', video.studentId);
  const title = `${student.name} · ${formatMonthDay(getLocalDate(video.recordedAt, timeZone), today)}`;
  const shareVideo = useShareVideo(video);
  const deleteVideo = useDeleteVideo();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const navigation = useNavigation();

  function closeReview(): void {
    // Retry after a failed deletion runs on another screen.
    if (navigation.isFocused()) closeScreen();
  }

  const actions: SheetAction[] = [
    { label: 'Compare with another video', icon: Columns2, onPress: () => router.push(`/videos/${video.id}/compare`) },
    ...(shareVideo ? [{ label: 'Save or share video', icon: Share, onPress: shareVideo }] : []),
    {
      label: 'Add to thread',
      icon: MessageSquarePlus,
      onPress: () => router.push(`/messages/new?studentId=${student.id}&videoId=${video.id}`),
    },
    {
      label: 'Delete video',
      icon: Trash,
      isDestructive: true,
      onPress: () => deleteVideo(video, closeReview),
    },
  ];

  return (
    <>
      <ScreenHeader
        title={title}
        action={<IconButton icon={Ellipsis} label="Video options" onPress={() => setIsMenuOpen(true)} />}
      />
      {isMenuOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
