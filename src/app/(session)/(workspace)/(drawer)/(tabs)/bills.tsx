export { BillsScreen as default } from '@/features/documents/components/bills-screen'
