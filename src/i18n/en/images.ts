export const images = {
  choose: 'Choose {{label}}',
  add: 'Add photo',
  change: 'Change photo',
  camera: 'Take a photo',
  gallery: 'Choose from gallery',
  denied: 'Camera access is off. Allow it in Settings, or choose from the gallery.',
  tooLarge: 'This photo is larger than 2 MB. Choose another.',
}
