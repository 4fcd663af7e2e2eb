import AsyncStorage from '@react-native-async-storage/async-storage'
import { createStore, useStore } from 'zustand'
import { CONTROLS_KEY, DEFAULT_CONTROLS, type DevControls } from './devControls'

export const controlsStore = createStore<DevControls>(() => DEFAULT_CONTROLS)

export async function loadControls(): Promise<void> {
  controlsStore.setState(JSON.parse((await AsyncStorage.getItem(CONTROLS_KEY)) ?? '{}'))
}

/** Applies `changes` at once, and resolves when they will survive a reload. */
export function updateControls(changes: Partial<DevControls>): Promise<void> {
  controlsStore.setState(changes)
  return AsyncStorage.setItem(CONTROLS_KEY, JSON.stringify(controlsStore.getState()))
}

export function useControls(): DevControls {
  return useStore(controlsStore)
}
