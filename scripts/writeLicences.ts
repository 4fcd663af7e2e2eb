// Writes the licences of the app's direct dependencies, which the Licences screen shows.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { dependencies } from '../package.json'

const ROOT_DIRECTORY = path.resolve(__dirname, '..')
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/settings/data/licences.json')

/** Joins the lines of each paragraph, so that the text wraps to the screen. */
function unwrapLines(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/)
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n')
}

function readLicence(name: string): { name: string; licence: string; text: string } {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', name)
  const readFile = (fileName: string): string =>
    readFileSync(path.join(directory, fileName), 'utf8')
  const licence: string = JSON.parse(readFile('package.json')).license
  const texts = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map((fileName) => unwrapLines(readFile(fileName)))
  // Some packages name their licence without including its text.
  return { name, licence, text: texts.join('\n\n') || `https://spdx.org/licenses/${licence}` }
}

const entries = Object.keys(dependencies).map(readLicence)
const texts = [...new Set(entries.map(({ text }) => text))]
const packages = entries.map(({ text, ...entry }) => ({ ...entry, textIndex: texts.indexOf(text) }))
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts }, null, 2)}\n`)
