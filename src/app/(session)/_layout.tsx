export { SessionLayout as default } from '@/features/shell/components/session-layout'
