export { AppLockScreen as default } from '@/features/app-lock/components/app-lock-screen'
