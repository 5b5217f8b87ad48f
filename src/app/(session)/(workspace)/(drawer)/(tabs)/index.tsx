export { MoreScreen as default } from '@/features/shell/components/more-screen'
