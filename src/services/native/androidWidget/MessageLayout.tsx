'use no memo'

import type { ReactElement } from 'react'
import { FlexWidget, ImageWidget, SvgWidget, TextWidget } from 'react-native-android-widget'
import type { WidgetMessage } from '@domain/widget'
import { createIconSvg, getColor, PADDING, TEXT_STYLES, type ThemeName } from './widgetTheme'

const SEAL_SIZE = 92
const SLICE_SIZE = 56

interface MessageLayoutProps {
  message: WidgetMessage
  themeName: ThemeName
}

function DoneMark({ themeName }: { themeName: ThemeName }): ReactElement {
  const accentColor = getColor('textAccent', themeName)
  const centered = { alignItems: 'center', justifyContent: 'center' } as const
  return (
    <FlexWidget
      style={{
        ...centered,
        width: 54,
        height: 54,
        marginLeft: PADDING,
        marginTop: PADDING,
        borderRadius: 27,
        borderWidth: 3,
        borderColor: accentColor,
      }}
    >
      <FlexWidget
        style={{
          ...centered,
          width: 32,
          height: 32,
          borderRadius: 16,
          backgroundColor: accentColor,
        }}
      >
        <SvgWidget
          svg={createIconSvg('check', getColor('textOnPrimary', themeName))}
          style={{ width: 18, height: 18 }}
        />
      </FlexWidget>
    </FlexWidget>
  )
}

function Illustration({ message, themeName }: MessageLayoutProps): ReactElement {
  if (message.kind === 'done') return <DoneMark themeName={themeName} />
  if (message.kind === 'sealed') {
    const image = require('../../../../assets/widget/seal.png')
    return <ImageWidget image={image} imageWidth={SEAL_SIZE} imageHeight={SEAL_SIZE} />
  }
  return (
    <ImageWidget
      image={require('../../../../assets/widget/slice.png')}
      imageWidth={SLICE_SIZE}
      imageHeight={SLICE_SIZE}
      style={{ marginLeft: PADDING, marginTop: PADDING }}
    />
  )
}

export function MessageLayout({ message, themeName }: MessageLayoutProps): ReactElement {
  const titleColor = getColor(
    message.kind === 'sealed' ? 'textOnInverse' : 'textPrimary',
    themeName,
  )
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent' }}>
      <Illustration message={message} themeName={themeName} />
      <FlexWidget style={{ flex: 1, justifyContent: 'flex-end', padding: PADDING, paddingTop: 0 }}>
        <TextWidget
          text={message.title}
          maxLines={2}
          truncate="END"
          style={{ ...TEXT_STYLES.titleSm, color: titleColor }}
        />
        {message.detail !== null && (
          <TextWidget
            text={message.detail}
            maxLines={1}
            truncate="END"
            style={{ ...TEXT_STYLES.label, color: getColor('textAccent', themeName), marginTop: 2 }}
          />
        )}
      </FlexWidget>
    </FlexWidget>
  )
}
