export { DashboardScreen as default } from '@/features/dashboard/components/dashboard-screen'
