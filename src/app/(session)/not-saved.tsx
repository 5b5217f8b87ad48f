export { NotSavedScreen as default } from '@/features/sync/components/not-saved-screen'
