/** Chooses the columns of a `RateStrip` from estimated text widths, so it needs no layout pass. */
export const COLUMN_GAP = 8;
const MAX_FULL_SIZE_CELLS = 4;

/** Average character widths, in ems. */
const LABEL_CHARACTER_WIDTH = 0.54;
const FIGURE_CHARACTER_WIDTH = 0.58;

export interface RateCell {
  label: string;
  figure: string;
}

/** The smaller sizes let five rates share a row on a 390-point screen. */
export function getFontSizes(cellCount: number): Record<keyof RateCell, number> {
  return cellCount > MAX_FULL_SIZE_CELLS ? { label: 11, figure: 15 } : { label: 12, figure: 17 };
}

/** Returns `cells.length` if one row fits `width`, or else the column count of the evenest grid. */
export function calculateColumnCount(cells: readonly RateCell[], width: number): number {
  const fontSizes = getFontSizes(cells.length);
  const cellWidths = cells.map(({ label, figure }) => {
    const labelWidth = label.length * fontSizes.label * LABEL_CHARACTER_WIDTH;
    const figureWidth = figure.length * fontSizes.figure * FIGURE_CHARACTER_WIDTH;
    return Math.max(labelWidth, figureWidth) + COLUMN_GAP;
  });
  const rowWidth = width + COLUMN_GAP;
  if (cellWidths.reduce((sum, cellWidth) => sum + cellWidth, 0) <= rowWidth) return cells.length;
  const maxColumnCount = Math.max(1, Math.floor(rowWidth / Math.max(...cellWidths)));
  return Math.ceil(cells.length / Math.ceil(cells.length / maxColumnCount));
}
