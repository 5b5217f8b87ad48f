export { DrawerLayout as default } from '@/features/shell/components/drawer-layout'
