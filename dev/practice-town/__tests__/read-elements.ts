import { createOSMStream } from 'osm-pbf-parser-node';

/** The header and every element of a file, as a parser that is not ours reads them. */
export async function readElements(file) {
  const items = [];
  for await (const item of createOSMStream(file)) items.push(item);
  const [header, ...elements] = items;
  return { header, elements };
}
