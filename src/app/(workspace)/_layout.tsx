export { WorkspaceLayout as default } from '@/screens/shell/WorkspaceLayout';

export const unstable_settings = { anchor: '(tabs)' };
