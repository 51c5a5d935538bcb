export { PackageDetailScreen as default } from '../../../../features/session-packages/package-detail-screen';
