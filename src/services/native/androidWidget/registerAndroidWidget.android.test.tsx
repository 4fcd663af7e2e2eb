import AsyncStorage from '@react-native-async-storage/async-storage'
import { AppRegistry, NativeModules } from 'react-native'
import { parseWidgetTap } from '@domain/widget'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/London' }] }))

// The library reads its native module on import. Everything above that module is real.
const drawWidgetById = jest.fn()
NativeModules.AndroidWidget = { drawWidgetById, getWidgetInfo: async () => [] }
const { androidWidgetStorage, registerAndroidWidget } = jest.requireActual('.')

const RELEASE_TIME_MS = Date.parse('2027-02-10T05:00:00Z')

function createTask(kind, title) {
  const labels = { kindLabel: kind, positionLabel: 'Task 1 of 2', actionLabel: `Act on ${title}` }
  return { id: `task:${kind}`, kind, title, why: 'A reason.', url: `url:${kind}`, ...labels }
}

const TIMELINE = {
  entries: [
    {
      startTimeMs: 0,
      date: '2027-02-09',
      tasks: [],
      message: { kind: 'sealed', title: 'Next tasks tomorrow', detail: null },
    },
    {
      startTimeMs: RELEASE_TIME_MS,
      date: '2027-02-10',
      tasks: [createTask('do', 'Walk'), createTask('reflect', 'Think')],
      message: { kind: 'done', title: 'Tasks done', detail: 'Tap to seal the day' },
    },
  ],
}

function flattenTree({ props, children = [] }) {
  return [props, ...children.flatMap(flattenTree)]
}

/** Runs the headless task, and returns the props of every view that it drew. */
async function runWidgetTask(taskInfo = {}) {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation()
  registerAndroidWidget()
  const task = registerHeadlessTask.mock.lastCall[1]()
  await task({ widgetName: 'Today', widgetAction: 'WIDGET_UPDATE', width: 320, ...taskInfo })
  return flattenTree(drawWidgetById.mock.lastCall[0].light)
}

async function tapButton(label) {
  const button = (await runWidgetTask()).find((view) => view.accessibilityLabel === label)
  return runWidgetTask({
    widgetAction: 'WIDGET_CLICK',
    clickAction: button.clickAction,
    clickActionData: JSON.stringify(button.clickActionData),
  })
}

function getTexts(views) {
  return views.flatMap((view) => view.text ?? [])
}

beforeEach(async () => {
  jest.useFakeTimers({ now: RELEASE_TIME_MS })
  await AsyncStorage.clear()
  await androidWidgetStorage.writeTimeline(JSON.stringify(TIMELINE))
})

afterEach(() => jest.useRealTimers())

test('when there is no timeline, shows only the name of the app', async () => {
  await androidWidgetStorage.writeTimeline(null)

  expect(getTexts(await runWidgetTask())).toEqual(['Heartwood'])
})

test('when the next entry has not started, shows the current one', async () => {
  jest.setSystemTime(RELEASE_TIME_MS - 1)

  expect(getTexts(await runWidgetTask())).toEqual(['Next tasks tomorrow'])
})

test.each([
  [320, ['do', 'Task 1 of 2', 'Walk', 'A reason.']],
  [160, ['do', 'Walk']],
])('when the widget is %i wide, shows the first task as %j', async (width, expectedTexts) => {
  expect(getTexts(await runWidgetTask({ width }))).toEqual(expectedTexts)
})

test('when the button of a Do task is tapped, queues a dated tap', async () => {
  await tapButton('Act on Walk')

  expect((await androidWidgetStorage.readTaps()).map(parseWidgetTap)).toEqual([
    {
      taskId: 'task:do',
      date: '2027-02-10',
      timestampMs: RELEASE_TIME_MS,
      timeZone: 'Europe/London',
    },
  ])
})

test('when a Do task is completed, shows the Reflect task with a button that opens it', async () => {
  const views = await tapButton('Act on Walk')

  expect(views.find((view) => view.accessibilityLabel === 'Act on Think')).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'url:reflect' },
  })
})

test('when every task has a queued tap, shows the message', async () => {
  const [, entry] = TIMELINE.entries
  const entries = [{ ...entry, tasks: entry.tasks.slice(0, 1) }]
  await androidWidgetStorage.writeTimeline(JSON.stringify({ entries }))

  expect(getTexts(await tapButton('Act on Walk'))).toEqual(['Tasks done', 'Tap to seal the day'])
})

test('when a tap is queued while another is removed, keeps the new tap', async () => {
  await androidWidgetStorage.queueTap('first')

  await Promise.all([
    androidWidgetStorage.queueTap('second'),
    androidWidgetStorage.removeTaps(['first']),
  ])

  expect(await androidWidgetStorage.readTaps()).toEqual(['second'])
})
