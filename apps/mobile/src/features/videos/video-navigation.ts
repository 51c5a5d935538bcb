import { router } from 'expo-router';

export function openRecorder(studentId?: string): void {
  router.push(studentId ? `/videos/record?studentId=${studentId}` : '/videos/record');
}

export function openUnsavedRecording(recordingId: string): void {
  router.push(`/videos/record?recordingId=${recordingId}`);
}
