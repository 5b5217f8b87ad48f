export { RootLayout as default } from '@/features/shell/components/root-layout'
