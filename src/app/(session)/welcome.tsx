export { WelcomeScreen as default } from '@/features/businesses/components/welcome-screen'
