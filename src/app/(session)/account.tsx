export { AccountScreen as default } from '@/features/auth/components/account-screen'
