import { formatVideoDuration, type Video } from '@tutor/domain';
import { Image } from 'expo-image';
import Film from 'lucide-react-native/icons/film';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, createThemedStyles, Icon, RADII, SPACING, Text } from '../../ui';
import { getThumbnailCacheKey } from './local-thumbnails';
import { useThumbnailUri } from './use-thumbnail-uri';

const ASPECT_RATIO = 1.4;

/** A frame of the video with its duration. It is decorative: the control around it has the label. */
export function VideoThumbnail({ video, width = 104 }: { video: Video; width?: number }): ReactElement {
  const styles = useStyles();
  const uri = useThumbnailUri(video);
  return (
    <View aria-hidden style={[styles.frame, { width, height: Math.round(width / ASPECT_RATIO) }]}>
      <Icon icon={Film} size={22} />
      {uri !== null && (
        <Image
          source={{ uri, cacheKey: getThumbnailCacheKey(video.id) }}
          recyclingKey={video.id}
          contentFit="cover"
          transition={120}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.duration}>
        <Text variant="captionStrong" color="onMedia" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {formatVideoDuration(video.durationS)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.block,
    backgroundColor: colors.surfaceVariant,
  },
  duration: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: SPACING.xs,
    backgroundColor: colors.mediaBackground,
  },
}));
