import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import type { Sharing } from '../Services'

export function createFileSharing(): Sharing {
  return {
    // The file stays in the cache, as an Android app may read it after the share sheet closes.
    async shareMarkdown(fileName, text) {
      const file = new File(Paths.cache, fileName)
      file.create({ overwrite: true })
      file.write(text)
      await shareAsync(file.uri, { mimeType: 'text/markdown', UTI: 'net.daringfireball.markdown' })
    },
  }
}
