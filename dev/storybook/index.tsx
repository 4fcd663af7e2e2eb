/// <reference types="expo/types/metro-require" />
import AsyncStorage from '@react-native-async-storage/async-storage'
import { start } from '@storybook/react-native'
import type { ComponentType, ReactElement } from 'react'
import { ServicesContext, type Services } from '@/services'
import { StoryFrame } from './StoryFrame'

function decorateStory(Story: ComponentType): ReactElement {
  return (
    <StoryFrame>
      <Story />
    </StoryFrame>
  )
}

// Stories are registered here because Storybook's generator needs its own Metro resolver.
const view = start({
  annotations: [{ decorators: [decorateStory] }],
  storyEntries: [
    {
      titlePrefix: '',
      directory: './src/ui',
      files: '**/*.stories.tsx',
      importPathMatcher: /\.stories\.tsx$/,
      req: require.context('../../src/ui', true, /\.stories\.tsx$/),
    },
  ],
})

const StoryBrowser = view.getStorybookUI({ storage: AsyncStorage })

/** Fills its parent. It needs the keyboard and intl providers above it, and uses the app's theme. */
export function Storybook({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <StoryBrowser />
    </ServicesContext>
  )
}
