import { execFile } from 'node:child_process'
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'

const ROOT_DIRECTORY = path.resolve(__dirname, '..')
const PROJECT_FILES = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'targets']
const PREBUILD_TIMEOUT_MS = 240_000

let projectDirectory

async function runTool(name, parameters) {
  const { stdout } = await promisify(execFile)(
    path.join(ROOT_DIRECTORY, 'node_modules/.bin', name),
    parameters,
    {
      cwd: projectDirectory,
      env: { ...process.env, APP_ID: '', CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    },
  )
  return stdout
}

async function runAutolinking(command, platform) {
  return JSON.parse(await runTool('expo-modules-autolinking', [command, '-p', platform, '--json']))
}

function readProjectFile(filePath) {
  return readFileSync(path.resolve(projectDirectory, filePath), 'utf8')
}

function findAll(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1])
}

/** Returns the main manifests of the app and of every library that is linked from source. */
async function readAndroidManifests() {
  const { modules } = await runAutolinking('resolve', 'android')
  const { dependencies } = await runAutolinking('react-native-config', 'android')
  return [
    'android/app',
    ...modules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ]
    .map((directory) => path.resolve(projectDirectory, directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map(readProjectFile)
}

beforeAll(async () => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'heartwood-prebuild-'))
  for (const name of PROJECT_FILES) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true })
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  )
  await runTool('expo', ['prebuild', '--no-install'])
}, PREBUILD_TIMEOUT_MS)

afterAll(() => rmSync(projectDirectory, { recursive: true }))

describe('when the iOS project is generated', () => {
  test('embeds the widget extension', () => {
    const project = readProjectFile('ios/Heartwood.xcodeproj/project.pbxproj')

    expect(project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.heartwood\.widget"?;/)
    expect(project).toMatch(/HeartwoodWidget\.appex in Embed \w+ Extensions/)
  })

  test.each([
    'ios/Heartwood/Heartwood.entitlements',
    'ios/.targets/HeartwoodWidget/generated.entitlements',
  ])('grants only the App Group in %s', (filePath) => {
    const entitlements = readProjectFile(filePath)

    expect(findAll(entitlements, /<(?:key|string)>(.+)<\//g)).toEqual([
      'com.apple.security.application-groups',
      'group.app.heartwood',
    ])
  })

  test('gives the widget every font, colour and image that it names', () => {
    const swift = ['Theme', 'TaskViews', 'MessageViews']
      .map((name) => readProjectFile(`targets/widget/${name}.swift`))
      .join('')
    const fonts = findAll(readProjectFile('targets/widget/Info.plist'), /<string>(.+\.ttf)</g)
    const resourcePaths = [
      ...fonts.map((name) => `fonts/${name}`),
      ...findAll(swift, /Color\("(\w+)"/g).map((name) => `Assets.xcassets/${name}.colorset`),
      ...findAll(swift, /Image\((?:decorative: )?"(\w+)"/g).map(
        (name) => `Assets.xcassets/${name}.imageset/3x.png`,
      ),
    ]

    expect(fonts).toHaveLength(3)
    expect(
      resourcePaths.filter(
        (name) => !existsSync(path.join(projectDirectory, 'targets/widget', name)),
      ),
    ).toEqual([])
  })

  test('asks for no permission but that of the dev launcher, which a release build removes', () => {
    const infoPlist = readProjectFile('ios/Heartwood/Info.plist')

    expect(findAll(infoPlist, /<key>(\w+UsageDescription)</g)).toEqual([
      'NSLocalNetworkUsageDescription',
    ])
  })

  test('writes a privacy manifest without tracking', () => {
    expect(readProjectFile('ios/Heartwood/PrivacyInfo.xcprivacy')).toMatch(
      /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
    )
  })
})

describe('when the Android project is generated', () => {
  test('declares the widget', () => {
    expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain(
      '<receiver android:name=".widget.Today"',
    )
  })

  test('requests only the permissions that the app uses', async () => {
    const manifests = (await readAndroidManifests()).join('')
    const declared = findAll(manifests, /<uses-permission\s+android:name="([^"]+)"/g)
    const removed = findAll(manifests, /android:name="([^"]+)"[^>]*tools:node="remove"/g)

    expect([...new Set(declared)].filter((name) => !removed.includes(name)).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ])
  })
})

test.each(['apple', 'android'])('when linking for %s, includes store billing', async (platform) => {
  const { modules } = await runAutolinking('resolve', platform)

  expect(JSON.stringify(modules)).toContain('StoreBillingModule')
})

test.each(['ios/Heartwood/Info.plist', 'android/app/src/main/AndroidManifest.xml'])(
  'when %s is generated, registers the deep link and sign-in schemes',
  (filePath) => {
    expect(findAll(readProjectFile(filePath), /(?:<string>|scheme=")([\w.]+)/g)).toEqual(
      expect.arrayContaining(['heartwood', 'app.heartwood']),
    )
  },
)
