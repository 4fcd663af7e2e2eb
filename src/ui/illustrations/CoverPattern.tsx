import type { ReactElement } from 'react'
import { Circle, Path, Rect } from 'react-native-svg'
import type { CoverPalette, CoverPatternName } from './coverDesign'

type PatternRenderer = (primary: string, secondary: string) => ReactElement[]

function mapGrid(
  columnCount: number,
  rowCount: number,
  renderCell: (column: number, row: number, key: number) => ReactElement,
): ReactElement[] {
  return Array.from({ length: columnCount * rowCount }, (_, index) =>
    renderCell(index % columnCount, Math.floor(index / columnCount), index),
  )
}

const renderers: Record<CoverPatternName, PatternRenderer> = {
  dots: (primary, secondary) =>
    mapGrid(4, 3, (column, row, key) => (
      <Circle
        key={key}
        cx={20 + 21.5 * column}
        cy={88 + 21.5 * row}
        r={2.5 + 1.5 * (column + row)}
        fill={column + row >= 4 ? primary : secondary}
      />
    )),
  arches: (primary, secondary) =>
    [44, 33, 22, 11].map((radius, index) => (
      <Path
        key={radius}
        d={`M${53 - radius} 150V124a${radius} ${radius} 0 0 1 ${2 * radius} 0V150Z`}
        fill={index % 2 ? secondary : primary}
      />
    )),
  steps: (primary, secondary) =>
    mapGrid(5, 1, (column) => (
      <Rect
        key={column}
        x={6 + 18.8 * column}
        y={134 - 13.5 * column}
        width={18.9}
        height={90}
        fill={column % 2 ? secondary : primary}
      />
    )),
  horizon: (primary, secondary) => [
    <Circle key="sun" cx={53} cy={113} r={30} fill={primary} />,
    <Rect key="sea" y={114} width={100} height={36} fill={secondary} />,
    ...mapGrid(1, 4, (_, row) => (
      <Rect
        key={row}
        x={27 + 6 * row}
        y={119 + 7 * row}
        width={52 - 12 * row}
        height={2.5}
        fill={primary}
      />
    )),
  ],
  quadrants: (primary, secondary) =>
    mapGrid(3, 2, (column, row, key) => (
      <Path
        key={key}
        d={`M${6 + 31.3 * column} ${118.7 + 31.3 * row}v-31.3a31.3 31.3 0 0 1 31.3 31.3Z`}
        fill={(column + row) % 2 ? secondary : primary}
      />
    )),
  triangles: (primary, secondary) =>
    mapGrid(4, 3, (column, row, key) => (
      <Path
        key={key}
        d={`M${6 + 23.5 * column} ${104 + 23 * row}l11.75-23 11.75 23Z`}
        fill={row % 2 ? secondary : primary}
      />
    )),
}

/** SVG elements for the lower half of a 100 × 150 cover. */
export function CoverPattern({
  pattern,
  palette,
}: {
  pattern: CoverPatternName
  palette: CoverPalette
}): ReactElement {
  return <>{renderers[pattern](palette.shapePrimary, palette.shapeSecondary)}</>
}
