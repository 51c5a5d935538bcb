export { VideoReviewScreen as default } from '../../../../features/video-review/video-review-screen';
