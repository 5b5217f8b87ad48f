export { WorkspaceLayout as default } from '@/features/shell/components/workspace-layout'

// A screen opened by a link gets the tabs behind it.
export const unstable_settings = { anchor: '(drawer)' }
