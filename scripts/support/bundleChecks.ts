const MAX_BUNDLE_BYTES = 7_000_000
const NON_PRODUCTION_PATH_PATTERN = /^\/?(dev|test|e2e|scripts)\//

/** `sourcePaths` are relative to the repository root, with or without a leading slash. */
export function assertProductionSources(bundleName: string, sourcePaths: string[]): void {
  // Without this check, a change in the format of the paths would let every bundle pass.
  if (!sourcePaths.some((sourcePath) => /^\/?domain\//.test(sourcePath))) {
    throw new Error(`The sources of the ${bundleName} bundle include no path under domain/.`)
  }
  const forbiddenPaths = sourcePaths.filter((sourcePath) =>
    NON_PRODUCTION_PATH_PATTERN.test(sourcePath),
  )
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${bundleName} bundle includes ${forbiddenPaths.join(', ')}.`)
  }
}

export function assertBundleSize(bundleName: string, byteCount: number): void {
  if (byteCount <= MAX_BUNDLE_BYTES) return
  throw new Error(
    `The ${bundleName} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}.`,
  )
}
