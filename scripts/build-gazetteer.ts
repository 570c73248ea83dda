// Writes the town list that the server embeds: tab-separated rows, most populous first.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { readTowns, type Town } from './map/towns';

const OUTPUT_PATH = path.join(__dirname, '../server/internal/gazetteer/towns.tsv.gz');
/** About 11 m. */
const COORDINATE_DECIMALS = 4;

function formatRow(town: Town): string {
  const fields = [
    town.name,
    town.countryCode,
    town.postcodePrefix,
    town.lat.toFixed(COORDINATE_DECIMALS),
    town.lon.toFixed(COORDINATE_DECIMALS),
    town.population,
  ];
  return `${fields.join('\t')}\n`;
}

const towns = readTowns();
const archive = gzipSync(towns.map(formatRow).join(''), { level: 9 });
writeFileSync(OUTPUT_PATH, archive);
console.log(`Wrote ${towns.length} towns (${archive.length} bytes) to ${OUTPUT_PATH}`);
