import { build, type BuildOptions, context } from 'esbuild'
import { ROOT_DIRECTORY } from './environment'
import { addCleanup } from './runScript'

const COMMON_OPTIONS = {
  absWorkingDir: ROOT_DIRECTORY,
  bundle: true,
  external: ['firebase-admin', 'firebase-functions'],
  format: 'cjs',
  logLevel: 'warning',
  platform: 'node',
  sourcemap: true,
  target: 'node20',
} satisfies BuildOptions

const DEV_OPTIONS = {
  ...COMMON_OPTIONS,
  entryPoints: ['dev/functions/index.ts'],
  outfile: 'dev/functions/lib/index.js',
}

/** Returns the bundled source files, relative to the repository root. */
export async function buildProductionFunctions(): Promise<string[]> {
  const { metafile } = await build({
    ...COMMON_OPTIONS,
    entryPoints: ['functions/src/index.ts'],
    outfile: 'functions/lib/index.js',
    metafile: true,
  })
  return Object.keys(metafile.inputs)
}

export async function buildDevFunctions(): Promise<void> {
  await build(DEV_OPTIONS)
}

/** Rebuilds on every source change. The emulator reloads the bundle by itself. */
export async function watchDevFunctions(): Promise<void> {
  const buildContext = await context(DEV_OPTIONS)
  addCleanup(() => buildContext.dispose())
  await buildContext.watch()
}
