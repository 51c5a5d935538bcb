export { ComparisonScreen as default } from '../../../../features/video-review/comparison/comparison-screen';
