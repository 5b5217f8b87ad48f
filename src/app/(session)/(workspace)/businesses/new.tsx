export { CreateBusinessScreen as default } from '@/features/businesses/components/create-business-screen'
