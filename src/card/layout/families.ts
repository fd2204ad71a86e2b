import { column, row, type Block } from "./blocks";

/** Every arrangement that a layout may use. Each holds the photos in their given order. */
export type Family = (photos: Block[], map: Block | null) => Block[];

const MAX_PER_ROW = 4;

/** Every way to break the tiles into rows, as words break into lines. */
function breakIntoRows(tiles: Block[], maxRows: number, maxPerRow = MAX_PER_ROW): Block[][] {
  if (tiles.length === 0) return [[]];
  const ways: Block[][] = [];
  const fewest = Math.max(1, tiles.length - (maxRows - 1) * maxPerRow);
  for (let count = fewest; count <= Math.min(maxPerRow, tiles.length); count++) {
    // The map ends its row: elsewhere in it, the sizes are the same and the photos are parted.
    if (tiles.slice(0, count - 1).some((tile) => tile.hasMap)) break;
    const first = row(tiles.slice(0, count));
    for (const rest of breakIntoRows(tiles.slice(count), maxRows - 1, maxPerRow)) {
      ways.push([first, ...rest]);
    }
  }
  return ways;
}

/** The map at each place among the photos, last place first, since a tie goes to the earlier. */
function mapAmong(photos: Block[], map: Block | null, firstPlace: number): Block[][] {
  if (!map) return [photos];
  const orders: Block[][] = [];
  for (let place = photos.length; place >= firstPlace; place--) {
    orders.push([...photos.slice(0, place), map, ...photos.slice(place)]);
  }
  return orders;
}

/** The photos in one line, with the map after them, along them or sharing one photo's place. */
function inLine(along: typeof row, across: typeof row): Family {
  return (photos, map) => {
    if (!map) return [along(photos)];
    const sharing = photos.map((host) =>
      along(photos.map((photo) => (photo === host ? across([photo, map]) : photo))),
    );
    return [across([along(photos), map]), ...sharing.reverse(), along([...photos, map])];
  };
}

export const sideBySide = inLine(row, column);
export const topToBottom = inLine(column, row);

/** Rows in reading order. The map is one of their tiles, or stands beside two or more rows. */
export const inRows: Family = (photos, map) => {
  const found = mapAmong(photos, map, 1).flatMap((tiles) => breakIntoRows(tiles, 4).map(column));
  if (!map) return found;
  for (const rows of breakIntoRows(photos, 3)) {
    for (let end = rows.length; end >= 2; end--) {
      for (let start = end - 2; start >= 0; start--) {
        const band = row([column(rows.slice(start, end)), map]);
        found.push(column([...rows.slice(0, start), band, ...rows.slice(end)]));
      }
    }
  }
  return found;
};

/** The first photo top left, and the rest in rows beside it, then below it. */
export const aroundHero: Family = ([hero, ...others], map) => {
  if (!hero) return [];
  const found: Block[] = [];
  for (const tiles of mapAmong(others, map, 0)) {
    for (let count = 0; count <= tiles.length; count++) {
      const belows = breakIntoRows(tiles.slice(count), count <= 1 ? 2 : 1);
      if (belows.length === 0) continue;
      for (const beside of breakIntoRows(tiles.slice(0, count), 4, 2)) {
        const top = count === 0 ? hero : row([hero, column(beside)]);
        for (const below of belows) found.push(column([top, ...below]));
      }
    }
  }
  if (!map) return found;
  const overMap = column([hero, map]);
  return found.concat(breakIntoRows(others, 4, 2).map((rows) => row([overMap, column(rows)])));
};
