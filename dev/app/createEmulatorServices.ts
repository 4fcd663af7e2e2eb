import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Authentication, Backend } from '@/services'
import { callFunction } from '@/services/firebase/callFunction'
import { createFirebaseAuthentication } from '@/services/firebase/createFirebaseAuthentication'
import { createFirebaseBackend } from '@/services/firebase/createFirebaseBackend'
import { AppError } from '@domain/errors'
import type { DevCallables, ServerControls } from '../functions/devProtocol'
import { connectEmulators } from './connectEmulators'
import { controlsStore } from './controlsStore'
import type { PlatformServices } from './PlatformServices'

const DEV_CALLABLE_TIMEOUT_MS = 120_000

export interface EmulatorServices {
  authentication: Authentication
  backend: Backend
  callDevFunction<Name extends keyof DevCallables>(
    name: Name,
    request: DevCallables[Name]['request'],
  ): Promise<DevCallables[Name]['response']>
}

function addServerControls<Request extends object>(
  request: Request,
): Request & { devControls: ServerControls } {
  const { clockOffsetMs, modelMode } = controlsStore.getState()
  return { ...request, devControls: { clockOffsetMs, modelMode } }
}

async function runWhenConnected<Result>(request: () => Promise<Result>): Promise<Result> {
  if (!controlsStore.getState().isConnected) {
    throw new AppError('offline', 'The isConnected control is off')
  }
  return request()
}

/** The production Firebase services, pointed at the emulators and subject to the controls. */
export function createEmulatorServices({
  emulatorHost: host,
  createPersistence,
}: PlatformServices): EmulatorServices {
  const connection = connectEmulators({ host, storage: AsyncStorage, createPersistence })
  const authentication = createFirebaseAuthentication(connection)
  const backend = createFirebaseBackend(connection)

  return {
    authentication: {
      ...authentication,
      signInAsGuest: () => runWhenConnected(authentication.signInAsGuest),
      signIn: (credential) => runWhenConnected(() => authentication.signIn(credential)),
      link: (credential) => runWhenConnected(() => authentication.link(credential)),
    },

    backend: {
      call: (name, request) =>
        runWhenConnected(() => backend.call(name, addServerControls(request))),
      getRevision: (userId) => runWhenConnected(() => backend.getRevision(userId)),
      listRecords: (...parameters) => runWhenConnected(() => backend.listRecords(...parameters)),
      getRecords: (...parameters) => runWhenConnected(() => backend.getRecords(...parameters)),
    },

    callDevFunction: (name, request) =>
      runWhenConnected(() =>
        callFunction(connection, name, addServerControls(request), DEV_CALLABLE_TIMEOUT_MS),
      ),
  }
}
