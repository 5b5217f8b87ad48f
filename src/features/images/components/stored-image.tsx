import { useQuery } from '@tanstack/react-query'
import { Image } from 'expo-image'
import type { ReactNode } from 'react'

import { useSession } from '@/features/auth/components/use-session'
import { LOCAL_QUERY_KEY } from '@/hooks/use-local-query'
import { useColors } from '@/theme/theme'
import { radius } from '@/theme/tokens'

import { loadImageDataUri } from '../image-repository'

interface StoredImageProps {
  businessId: string
  hash: string | null
  size?: number
  contentFit?: 'cover' | 'contain'
  /** For screen readers. Without it the image is decorative. */
  label?: string
  /** Shown when `hash` is null or its image has not been downloaded yet. */
  fallback?: ReactNode
}

export function StoredImage(props: StoredImageProps): ReactNode {
  return props.hash === null ? props.fallback : <LoadedImage {...props} />
}

function LoadedImage({
  businessId,
  hash,
  size = 40,
  contentFit = 'contain',
  label = '',
  fallback,
}: StoredImageProps): ReactNode {
  const { database } = useSession().context
  const backgroundColor = useColors().paper
  const { data: uri } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'image', businessId, hash],
    queryFn: () => loadImageDataUri(database, businessId, hash),
    // The content of a hash never changes, so only a missing image is read again.
    enabled: (query) => !query.state.data,
  })
  if (!uri) return fallback
  return (
    <Image
      accessibilityLabel={label}
      source={{ uri }}
      recyclingKey={hash}
      cachePolicy="memory"
      contentFit={contentFit}
      style={{ width: size, height: size, borderRadius: radius.field, backgroundColor }}
    />
  )
}
