export { PrintersScreen as default } from '@/features/printing/components/printers-screen'
