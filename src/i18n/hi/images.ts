import type * as en from '../en'

export const images: typeof en.images = {
  choose: '{{label}} चुनें',
  add: 'फ़ोटो जोड़ें',
  change: 'फ़ोटो बदलें',
  camera: 'फ़ोटो खींचें',
  gallery: 'गैलरी से चुनें',
  denied: 'कैमरे की अनुमति बंद है। सेटिंग्स में अनुमति दें, या गैलरी से चुनें।',
  tooLarge: 'यह फ़ोटो 2 MB से बड़ी है। दूसरी चुनें।',
}
