import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useColors } from '@/theme/theme'
import { fontFamilies, TONES, type Tone } from '@/theme/tokens'

import { Icon, type IconName } from './icon'
import { Text } from './text'

type IconTileProps = { tone?: Tone; size?: number } & ({ icon: IconName } | { name: string })

/** `Basmati Rice 5 kg` → `BR`; `Sugar` → `SU` */
function getInitials(name: string): string {
  const [first = [], second] = (name.match(/(?<=^|\s)[^\s\d(&]\S{2,}/g) ?? [name]).map((word) => [
    ...word,
  ])
  return (second ? [first[0], second[0]] : first.slice(0, 2)).join('').toUpperCase()
}

/** A rounded tile with an icon, or with the initials of `name`. */
export function IconTile({ tone = 'primary', size = 40, ...content }: IconTileProps): ReactNode {
  const { text, background } = TONES[tone]
  const backgroundColor = useColors()[background]
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { backgroundColor, width: size, height: size, borderRadius: size * 0.3 },
      ]}
    >
      {'icon' in content ? (
        <Icon name={content.icon} size={size / 2} color={text} />
      ) : (
        <Text variant="label" color={text} style={styles.initials}>
          {getInitials(content.name)}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  initials: { fontFamily: fontFamilies.semibold },
})
