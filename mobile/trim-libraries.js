// Metro bundles every module that a library's entry names. The app needs a sixth of zod and a third of
// libphonenumber-js, so esbuild cuts those parts out for it.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const DOMAIN = path.join(__dirname, '../domain/src');

/** Every `z.name` in the domain, where all schemas live, that is a function of zod's and not a type. */
function zodNames() {
  const zod = require('zod/mini');
  const source = readdirSync(DOMAIN, { recursive: true })
    .filter((file) => file.endsWith('.ts'))
    .map((file) => readFileSync(path.join(DOMAIN, file), 'utf8'))
    .join('\n');
  const names = new Set([...source.matchAll(/\bz\s*\.([a-z_]\w*)/g)].map(([, name]) => name));
  return [...names].filter((name) => name in zod && !['core', 'input', 'output'].includes(name));
}

function trim(library, names) {
  const outfile = path.join(__dirname, 'dist/trimmed', `${library}.js`);
  const contents = `export { ${names} } from '${library}';`;
  buildSync({ stdin: { contents, resolveDir: DOMAIN }, bundle: true, format: 'esm', outfile });
  return [library, outfile];
}

/** Each trimmed library's file, by its import name. */
module.exports = new Map([
  trim('zod/mini', zodNames()),
  trim('libphonenumber-js/core', ['parsePhoneNumberFromString']),
]);
