// Writes the OpenAPI document and the app files derived from it. With --check, writes nothing and
// exits with status 1 if a file is stale.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import generateTypes, { astToString } from 'openapi-typescript';

const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'minItems', 'maxItems'];

function printOpenApi() {
  return execFileSync('cargo', ['run', '--quiet', '--', 'print-openapi'], {
    cwd: 'server',
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Maps the values of `object` and omits those that become empty objects. */
function mapNonEmpty(object, transform) {
  const entries = Object.entries(object).map(([key, value]) => [key, transform(value)]);
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

function pickLimits(property) {
  return Object.fromEntries(
    Object.entries(property).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)),
  );
}

/** A struct with a flattened field is described as `allOf`, with its own fields inline. */
function collectProperties(schema) {
  return Object.assign({}, schema.properties, ...(schema.allOf ?? []).map(collectProperties));
}

function extractConstraints(document) {
  return mapNonEmpty(document.components.schemas, (schema) =>
    mapNonEmpty(collectProperties(schema), pickLimits),
  );
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const openApiJson = printOpenApi();
const document = JSON.parse(openApiJson);
const outputs = {
  'server/openapi.json': openApiJson,
  'src/api/constraints.json': `${JSON.stringify(extractConstraints(document), null, 2)}\n`,
  'src/api/schema.d.ts': astToString(await generateTypes(document)),
};

for (const [path, content] of Object.entries(outputs)) {
  if (!options.check) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is stale. Run "npm run generate".`);
    process.exitCode = 1;
  }
}
