function getGroupTitle(cell, { hasOrigin, areaCell }) {
  if (areaCell) return `Near ${cell.town.name}`;
  if (!hasOrigin) return 'Most requested anywhere';
  return cell.isNearby ? 'Within 100 km' : 'Further away';
}

/** The rows of the list: the cells, only those of `areaCell` if given, with a title above each group. */
export function buildDemandRows({ items, hasOrigin }, areaCell) {
  const cells = areaCell ? items.filter((cell) => cell.areaCell === areaCell) : items;
  const titles = cells.map((cell) => getGroupTitle(cell, { hasOrigin, areaCell }));
  return cells.flatMap((cell, index) => {
    const title = titles[index];
    const cellRow = { key: cell.key, cell };
    return title === titles[index - 1] ? [cellRow] : [{ key: `${index} ${title}`, title }, cellRow];
  });
}
