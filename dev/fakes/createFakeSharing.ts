import type { Sharing } from '@/services'

export interface SharedFile {
  fileName: string
  text: string
}

export interface FakeSharing extends Sharing {
  getSharedFiles(): SharedFile[]
}

export function createFakeSharing(): FakeSharing {
  const sharedFiles: SharedFile[] = []
  return {
    shareMarkdown: async (fileName, text) => void sharedFiles.push({ fileName, text }),
    getSharedFiles: () => [...sharedFiles],
  }
}
