export { InvitationsScreen as default } from '@/features/staff/components/invitations-screen'
