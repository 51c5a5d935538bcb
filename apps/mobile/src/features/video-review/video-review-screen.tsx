import type { Video } from '@tutor/domain';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, Card, Column, Screen, ScreenHeader, SegmentedControl } from '../../ui';
import { useReplica } from '../../workspace';
import { SyncBanner } from '../sync-status/sync-banner';
import { useUploadSummary } from '../videos/upload-summary';
import { VideoUploadStatus } from '../videos/video-upload-status';
import { AnalysisList } from './analyses/analysis-list';
import { AnalysisSheet } from './analyses/analysis-sheet';
import { useAnalysisEditor } from './analyses/use-analysis-editor';
import { AnnotationList } from './annotations/annotation-list';
import { AnnotationSheet } from './annotations/annotation-sheet';
import { useAnnotationEditor } from './annotations/use-annotation-editor';
import { useAnnotations } from './annotations/use-annotations';
import { DrawingCanvas } from './drawing/drawing-canvas';
import { DrawingToolbar } from './drawing/drawing-toolbar';
import { SavedDrawings } from './drawing/saved-drawings';
import { useClipPlayback } from './playback/use-clip-playback';
import { ClipPlayer } from './player/clip-player';
import { PlayerGestureArea } from './player/player-gesture-area';
import { Scrubber } from './player/scrubber';
import { TransportControls } from './player/transport-controls';
import { ReviewHeader } from './review-header';
import { ReviewLayout } from './review-layout';
import { listAnalyses } from './selectors';
import { VideoRoute } from './video-route';

export function VideoReviewScreen(): ReactElement {
  return <VideoRoute Content={VideoReview} />;
}

function VideoReview({ video }: { video: Video }): ReactElement {
  const annotations = useAnnotations(video.id);
  const analyses = listAnalyses(useReplica(), video.id);
  const hasUploadAction = useUploadSummary(video).action !== undefined;
  const playback = useClipPlayback(video);
  const aspectRatio = useStore(playback.store, (state) => state.aspectRatio);
  const annotationEditor = useAnnotationEditor(video.id, playback);
  const analysisEditor = useAnalysisEditor(video.id, playback);
  const { drawingStore, textEdit, canDraw } = annotationEditor;
  const [tab, setTab] = useState<'notes' | 'analyses'>(analysisEditor.edit ? 'analyses' : 'notes');

  function startDrawing(): void {
    setTab('notes');
    annotationEditor.editDrawing(null);
  }

  function renderFooter(): ReactElement {
    if (drawingStore) {
      const { closeEditor, completeDrawing } = annotationEditor;
      return <DrawingToolbar store={drawingStore} onCancel={closeEditor} onDone={completeDrawing} />;
    }
    if (tab === 'analyses') {
      return <Button icon={Plus} label="New analysis" onPress={() => analysisEditor.editAnalysis(null)} />;
    }
    return <Button icon={Plus} label="Add note at current time" onPress={() => annotationEditor.editText(null)} />;
  }

  function renderList(): ReactElement {
    const tabOptions = [
      { value: 'notes', label: `Notes ${annotations.length}` },
      { value: 'analyses', label: `Analyses ${analyses.length}` },
    ] as const;
    const header = (
      <Column gap="sm">
        {hasUploadAction && (
          <Card>
            <VideoUploadStatus video={video} />
          </Card>
        )}
        <SyncBanner />
        <SegmentedControl options={tabOptions} value={tab} onChange={setTab} />
      </Column>
    );
    if (tab === 'analyses') {
      return <AnalysisList analyses={analyses} onEdit={analysisEditor.editAnalysis} header={header} />;
    }
    return <AnnotationList annotations={annotations} playback={playback} editor={annotationEditor} header={header} />;
  }

  return (
    <Screen
      scrollable={false}
      header={drawingStore ? <ScreenHeader title="Draw" leading="close" /> : <ReviewHeader video={video} />}
      footer={renderFooter()}
    >
      <ReviewLayout
        aspectRatio={aspectRatio}
        isDrawing={drawingStore !== null}
        player={
          <ClipPlayer video={video} playback={playback}>
            {drawingStore && <DrawingCanvas store={drawingStore} />}
            {!drawingStore && <PlayerGestureArea playback={playback} />}
            {!drawingStore && <SavedDrawings playback={playback} annotations={annotations} />}
          </ClipPlayer>
        }
        controls={
          <>
            <Scrubber playback={playback} label="Video position" markers={annotations} />
            <TransportControls
              playback={playback}
              action={{ icon: PenLine, label: 'Draw on this frame', disabled: !canDraw, onPress: startDrawing }}
            />
          </>
        }
        list={renderList()}
      />
      {textEdit && (
        <AnnotationSheet edit={textEdit} onSaved={annotationEditor.closeEditor} onClose={annotationEditor.closeSheet} />
      )}
      {analysisEditor.edit && <AnalysisSheet edit={analysisEditor.edit} onClose={analysisEditor.closeEditor} />}
    </Screen>
  );
}
