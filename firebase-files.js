const { existsSync } = require('node:fs')
const path = require('node:path')

const FILE_PATHS = { android: './google-services.json', ios: './GoogleService-Info.plist' }

const hasFiles = Object.values(FILE_PATHS).some((filePath) =>
  existsSync(path.join(__dirname, filePath)),
)

/** Null builds the app without Firebase. The config plugins and autolinking must agree on that. */
exports.FIREBASE_FILES = hasFiles ? FILE_PATHS : null
