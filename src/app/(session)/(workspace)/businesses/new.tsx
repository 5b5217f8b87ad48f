import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { CreateBusinessScreen } from '@/features/businesses/components/create-business-screen'

export default function NewBusinessRoute(): ReactNode {
  return <CreateBusinessScreen onCreate={() => router.dismissTo('/')} />
}
