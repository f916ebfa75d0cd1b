const FEWEST_ROWS = 3;

/** Whether pasted text is rows of a table, which are better imported than made into one listing. */
export function looksLikeRows(text: string): boolean {
    const lines = text.split('\n', 50).filter((line) => line.trim());
    const rowsWith = (separator: string, fewestCells: number) =>
        lines.filter((line) => line.split(separator).length >= fewestCells && /\d/.test(line)).length;
    const isTabbed = rowsWith('\t', 2) >= FEWEST_ROWS - 1;
    // In prose a comma or a semicolon is followed by a space.
    const isPacked = (separator: string) =>
        rowsWith(separator, 3) >= FEWEST_ROWS && !lines.some((line) => line.includes(`${separator} `));
    return isTabbed || [';', ','].some(isPacked) || rowsWith('|', 3) >= FEWEST_ROWS;
}
