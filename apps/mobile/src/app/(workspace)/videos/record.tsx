export { RecordVideoScreen as default } from '../../../features/videos/recorder/record-video-screen';
