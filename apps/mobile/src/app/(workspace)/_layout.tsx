export { WorkspaceLayout as default } from '../../navigation/workspace-layout';

/** A screen opened by a link has the tabs under it. */
export const unstable_settings = { anchor: '(tabs)' };
